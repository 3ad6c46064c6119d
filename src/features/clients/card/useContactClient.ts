import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../core/device/DeviceServices';
import { showToast } from '../../../ui/overlays/toast';

/** On a device that has no app for the action, the number or address is copied instead. */
export function useContactClient() {
  const { t } = useTranslation();
  const { links, smsComposer, clipboard } = useDevice();

  async function copyAddress(address: string): Promise<void> {
    await clipboard.copyText(address);
    showToast(t('clients.card.addressCopied', { address }));
  }

  return {
    async sendText(phone: string): Promise<void> {
      if ((await smsComposer.openComposer(phone, '')) === 'unavailable') await copyAddress(phone);
    },
    startCall: (phone: string) => links.openUrl(`tel:${phone}`).catch(() => copyAddress(phone)),
    sendEmail: (email: string) => links.openUrl(`mailto:${email}`).catch(() => copyAddress(email)),
  };
}
