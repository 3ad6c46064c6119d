import type { AppStateStatus } from '../../../core/device/system.types';
import { composeText } from '../composeText';

function createDevice(composerResult: 'opened' | 'unavailable') {
  const listeners = new Set<(status: AppStateStatus) => void>();
  return {
    smsComposer: { openComposer: jest.fn(async () => composerResult) },
    clipboard: { copyText: jest.fn(async () => {}) },
    appLifecycle: {
      getStatus: () => 'active' as const,
      subscribe(listener: (status: AppStateStatus) => void) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    emitStatuses(...statuses: AppStateStatus[]) {
      for (const status of statuses) listeners.forEach(listener => listener(status));
    },
  };
}

test('calls onReturn once, on the first return to the foreground', async () => {
  const device = createDevice('opened');
  const onReturn = jest.fn();
  await composeText(device, '+13125550100', 'Hi', onReturn);
  device.emitStatuses('inactive', 'background', 'active', 'background', 'active');
  expect(onReturn).toHaveBeenCalledTimes(1);
});

test('does not call onReturn while the composer is open', async () => {
  const device = createDevice('opened');
  const onReturn = jest.fn();
  await composeText(device, '+13125550100', 'Hi', onReturn);
  device.emitStatuses('active', 'background');
  expect(onReturn).not.toHaveBeenCalled();
});

test('detects the return when the app leaves before openComposer resolves', async () => {
  const device = createDevice('opened');
  const onReturn = jest.fn();
  const composing = composeText(device, '+13125550100', 'Hi', onReturn);
  device.emitStatuses('background');
  await composing;
  device.emitStatuses('active');
  expect(onReturn).toHaveBeenCalled();
});

test('copies the text when the composer is unavailable', async () => {
  const device = createDevice('unavailable');
  expect(await composeText(device, '+13125550100', 'Hi')).toBe('copied');
  expect(device.clipboard.copyText).toHaveBeenCalledWith('Hi');
});

test('does not call onReturn for a copied text', async () => {
  const device = createDevice('unavailable');
  const onReturn = jest.fn();
  await composeText(device, '+13125550100', 'Hi', onReturn);
  device.emitStatuses('background', 'active');
  expect(onReturn).not.toHaveBeenCalled();
});
