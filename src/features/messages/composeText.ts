import type { DeviceServices } from '../../core/device/DeviceServices';

type TextDevice = Pick<DeviceServices, 'smsComposer' | 'clipboard' | 'appLifecycle'>;

/**
 * Opens the composer, or copies `body` when the device has none. The system never reports a sent
 * text, so `onReturn` runs when the app has left the foreground and is active again.
 */
export async function composeText(
  { smsComposer, clipboard, appLifecycle }: TextDevice,
  phone: string,
  body: string,
  onReturn?: () => void,
): Promise<'opened' | 'copied'> {
  // Subscribes first, because the app can leave the foreground before openComposer resolves.
  let hasLeftForeground = false;
  const unsubscribe = appLifecycle.subscribe(status => {
    if (status !== 'active') {
      hasLeftForeground = true;
    } else if (hasLeftForeground) {
      unsubscribe();
      onReturn?.();
    }
  });

  if ((await smsComposer.openComposer(phone, body)) === 'opened') return 'opened';
  unsubscribe();
  await clipboard.copyText(body);
  return 'copied';
}
