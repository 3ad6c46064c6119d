import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../core/query/useLocalQuery';
import { ModalCoverContext } from '../../ui/overlays/AppModal';
import { LockCover } from './LockCover';
import { LOCK_ENABLED_KEY } from './lockSetting';
import { useLock } from './useLock';

interface LockGateProps {
  isNewSignIn: boolean;
  children: ReactNode;
}

function LoadedLockGate({
  isEnabled,
  isNewSignIn,
  children,
}: LockGateProps & { isEnabled: boolean }) {
  const { status, unlock } = useLock(isEnabled, isNewSignIn);
  const cover = status === 'unlocked' ? null : <LockCover status={status} onUnlock={unlock} />;
  return (
    <ModalCoverContext value={cover}>
      <View aria-hidden={cover !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {cover}
    </ModalCoverContext>
  );
}

/** Covers its children without unmounting them, so an open form survives the lock. */
export function LockGate(props: LockGateProps) {
  const isEnabled = useLocalValue<boolean>(LOCK_ENABLED_KEY);
  return isEnabled === undefined ? null : (
    <LoadedLockGate {...props} isEnabled={isEnabled === true} />
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
