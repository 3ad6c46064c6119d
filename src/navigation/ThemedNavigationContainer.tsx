import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useDevice } from '../core/device/DeviceServices';
import { ConfirmationHost } from '../ui/overlays/confirmation';
import { ToastHost } from '../ui/overlays/toast';
import { useTheme } from '../ui/theme';

/** Hosts a navigator with the dialogs and toasts above it. */
export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const device = useDevice();
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => void device.hideSplashScreen()}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
      <ConfirmationHost />
      <ToastHost />
    </NavigationContainer>
  );
}
