import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useAccountStore } from '../../stores/account.store';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { showToast } from '../../ui/overlays/toast';
import { eraseLocalData } from '../account/account.service';
import { clearCredentials } from '../account/credentials';

/** Says why the server ended the last session. Renders nothing after an ordinary sign-out. */
export function SessionEndBanner() {
  const { t } = useTranslation();
  const device = useDevice();
  const sessionEnd = useAccountStore(({ account }) =>
    account.status === 'signedOut' ? account.sessionEnd : null,
  );
  const eraseCopy = useMutation({
    async mutationFn(stylistId: string) {
      await eraseLocalData(device, stylistId);
      await clearCredentials(device);
    },
    onSuccess: () => showToast(t('account.signIn.deleted.erased')),
  });

  if (!sessionEnd) return null;
  if (sessionEnd.reason === 'expired') {
    return (
      <Banner
        tone="accent"
        icon="information-outline"
        title={t('account.signIn.expired.title')}
        message={t('account.signIn.expired.message')}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="account-off-outline"
      title={t('account.signIn.deleted.title')}
      message={t('account.signIn.deleted.message')}
    >
      <Button
        label={t('account.signIn.deleted.erase')}
        variant="secondary"
        isSmall
        isLoading={eraseCopy.isPending}
        onPress={() => eraseCopy.mutate(sessionEnd.stylistId)}
      />
    </Banner>
  );
}
