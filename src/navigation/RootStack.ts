import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootRoutes } from './routes/root.routes';

export const RootStack = createNativeStackNavigator<RootRoutes>();

/** Forms slide up but are not native modals, which would lie above the lock screen and toasts. */
export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};
