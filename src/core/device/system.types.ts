export interface Clock {
  getNowMs(): number;
}

export interface Connectivity {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type AppStateStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): AppStateStatus;
  /** Reports each change. Returns the unsubscribe function. */
  subscribe(listener: (status: AppStateStatus) => void): () => void;
}

export interface BackgroundSync {
  /** Runs `task` when the system grants background time. Returns the unregister function. */
  registerTask(task: () => Promise<void>): () => void;
}

export interface LocaleSettings {
  country: string;
  currency: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  weekStartsOn: number;
  decimalSeparator: string;
}

export interface Configuration {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  privacyPolicyUrl: string;
  termsUrl: string;
}
