import type { KeyValueStorage } from '../../../src/core/device/storage.types';
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  LocaleSettings,
} from '../../../src/core/device/system.types';
import { appStateStore, settingsStore } from '../previewState';

export const previewClock: Clock = {
  getNowMs: () => Date.now() + settingsStore.getState().clockOffsetMs,
};

export const previewStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const previewConnectivity: Connectivity = {
  subscribe(listener) {
    listener(settingsStore.getState().isOnline);
    return settingsStore.subscribe((settings, previous) => {
      if (settings.isOnline !== previous.isOnline) listener(settings.isOnline);
    });
  },
};

export const previewAppLifecycle: AppLifecycle = {
  getStatus: () => appStateStore.getState().status,
  subscribe: listener => appStateStore.subscribe(({ status }) => listener(status)),
};

/** Fails the app's requests while offline. They use XMLHttpRequest, and the preview's use fetch. */
export function simulateAirplaneMode(): void {
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function sendWhenOnline(body) {
    if (settingsStore.getState().isOnline) send.call(this, body);
    else setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
  };
}

/** A browser has no currency setting. Other countries get US dollars. */
const CURRENCIES_BY_COUNTRY: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
};

export function getPreviewLocaleSettings(): LocaleSettings {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const country = new Intl.Locale(navigator.language).maximize().region ?? 'US';
  return {
    country,
    currency: CURRENCIES_BY_COUNTRY[country] ?? 'USD',
    timeZone,
    uses24HourClock: !hour12,
    weekStartsOn: country === 'US' ? 0 : 1,
    decimalSeparator: (1.5).toLocaleString().charAt(1),
  };
}
