import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountGate } from './src/app/AccountGate';
import { ErrorBoundary } from './src/app/ErrorBoundary';
import { DeviceContext, type DeviceServices } from './src/core/device/DeviceServices';
import { i18n } from './src/core/i18n/i18n';
import { useConnectivityStore } from './src/stores/connectivity.store';

export function App({ device }: { device: DeviceServices }) {
  useEffect(
    () => device.connectivity.subscribe(isOnline => useConnectivityStore.setState({ isOnline })),
    [device],
  );

  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider preload={false}>
              <ErrorBoundary>
                <AccountGate />
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </DeviceContext>
  );
}
