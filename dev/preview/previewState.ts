import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { SharedFile } from '../../src/core/device/communication.types';
import type { AppStateStatus } from '../../src/core/device/system.types';

/** The simulated device's conditions. They survive a reload, as they would a restart. */
export interface PreviewSettings {
  isOnline: boolean;
  clockOffsetMs: number;
  hasSmsComposer: boolean;
  allowsPhotos: boolean;
  allowsContacts: boolean;
  allowsNotifications: boolean;
  hasBiometrics: boolean;
  acceptsBiometrics: boolean;
}

/** What the app has handed to the device, oldest first. */
export interface PreviewOutput {
  composedTexts: { phone: string; body: string }[];
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  copiedTexts: string[];
  openedUrls: string[];
  biometricPrompts: string[];
}

const DEFAULT_SETTINGS: PreviewSettings = {
  isOnline: true,
  clockOffsetMs: 0,
  hasSmsComposer: true,
  allowsPhotos: true,
  allowsContacts: true,
  allowsNotifications: true,
  hasBiometrics: true,
  acceptsBiometrics: true,
};

export const settingsStore = createStore(
  persist(() => DEFAULT_SETTINGS, { name: 'previewSettings' }),
);
export const appStateStore = createStore<{ status: AppStateStatus }>(() => ({ status: 'active' }));
export const output: PreviewOutput = {
  composedTexts: [],
  sharedTexts: [],
  sharedFiles: [],
  copiedTexts: [],
  openedUrls: [],
  biometricPrompts: [],
};
