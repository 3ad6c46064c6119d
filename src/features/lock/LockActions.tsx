import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { useIsOnline } from '../../stores/connectivity.store';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { TextButton } from '../../ui/components/TextButton';
import { signOut } from '../account/account.service';

/** Unlock, or sign out as recovery. The confirmation is inline, because the lock covers dialogs. */
export function LockActions({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  const device = useDevice();
  const { token } = useSession();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const signingOut = useMutation({ mutationFn: () => signOut(device, token) });

  if (!isConfirming) {
    return (
      <>
        <Button
          label={t('account.lock.unlock')}
          icon="fingerprint"
          variant="heroPrimary"
          onPress={onUnlock}
        />
        <TextButton
          label={t('account.lock.useEmail')}
          color="onHero"
          onPress={() => setIsConfirming(true)}
        />
      </>
    );
  }
  return (
    <>
      <Text color="onHero" isCentered role="alert">
        {t(isOnline ? 'account.lock.signOutMessage' : 'account.lock.signOutOffline')}
      </Text>
      <Button
        label={t('account.lock.signOut')}
        variant="heroSecondary"
        isDisabled={!isOnline}
        isLoading={signingOut.isPending}
        onPress={signingOut.mutate}
      />
      <TextButton
        label={t('common.cancel')}
        color="onHero"
        onPress={() => setIsConfirming(false)}
      />
    </>
  );
}
