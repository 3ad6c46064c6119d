import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { showToast } from '../../ui/overlays/toast';
import { composeText } from './composeText';

/** `onReturn` runs on return from the composer, and not when the text was copied instead. */
export function useSendText() {
  const { t } = useTranslation();
  const device = useDevice();

  return async function sendText(phone: string, body: string, onReturn?: () => void) {
    const outcome = await composeText(device, phone, body, onReturn);
    if (outcome === 'copied') showToast(t('today.messages.copied'));
  };
}
