import type { Clock, AppStateStatus } from '../../src/core/device/system.types';
import type { FakeNotifier } from '../../test/fakes/createFakeNotifier';
import type { FakeBilling } from '../fakes/createFakeBilling';
import type { PreviewOutput, PreviewSettings } from './previewState';

/** How the dev panel and the end-to-end tests operate the simulated device. */
export interface PreviewControls {
  output: PreviewOutput;
  notifier: FakeNotifier;
  billing: FakeBilling;
  clock: Clock;
  getSettings(): PreviewSettings;
  changeSettings(changes: Partial<PreviewSettings>): void;
  setNow(instant: string): void;
  advanceClock(durationMs: number): void;
  setAppState(status: AppStateStatus): void;
}

declare global {
  interface Window {
    foilioPreview: PreviewControls;
  }
}
