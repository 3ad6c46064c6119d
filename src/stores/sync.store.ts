import { create } from 'zustand';

export type SyncPhase = 'idle' | 'syncing' | 'failed' | 'diskFull';

interface SyncStoreState {
  phase: SyncPhase;
  /** Skips the backoff, and never rejects. Does nothing while signed out. */
  syncNow(): Promise<void>;
}

export const useSyncStore = create<SyncStoreState>(() => ({
  phase: 'idle',
  syncNow: async () => {},
}));
