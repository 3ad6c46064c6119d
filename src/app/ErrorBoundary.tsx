import { Component, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useDevice } from '../core/device/DeviceServices';
import { Button } from '../ui/components/Button';
import { EmptyState } from '../ui/components/EmptyState';
import { Screen } from '../ui/layout/Screen';

function RecoveryScreen({ onReload }: { onReload: () => void }) {
  const { t } = useTranslation();
  const device = useDevice();
  useEffect(() => void device.hideSplashScreen(), [device]);
  return (
    <Screen header={null}>
      <StatusBar barStyle="dark-content" />
      <EmptyState
        icon="refresh"
        sideIcons={['content-cut', 'hair-dryer-outline']}
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      >
        <Button label={t('common.recovery.action')} onPress={onReload} />
      </EmptyState>
    </Screen>
  );
}

/** Reloading mounts the children again, which reopens the database. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onReload={() => this.setState({ hasError: false })} />;
  }
}
