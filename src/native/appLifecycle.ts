import { AppState } from 'react-native';
import type { AppLifecycle, AppStateStatus } from '../core/device/system.types';

/** iOS reports `unknown` until the first scene connects. */
function translateStatus(status: string): AppStateStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getStatus: () => translateStatus(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(translateStatus(status)),
    );
    return () => subscription.remove();
  },
};
