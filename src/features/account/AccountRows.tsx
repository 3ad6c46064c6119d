import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { useAccountStore } from '../../stores/account.store';
import { MenuRow } from '../../ui/components/MenuRow';
import { askConfirmation } from '../../ui/overlays/confirmation';
import { countPhoneOnlyPhotos } from '../uploads/countPhoneOnlyPhotos';
import { countUnsyncedRecords, removeAccountFromDevice, signOut } from './account.service';

/** Sign out, remove from this phone, and delete account. */
export function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const session = useSession();
  const email = useAccountStore(({ account }) =>
    account.status === 'signedIn' ? account.credentials.email : null,
  );

  const confirmSignOut = useMutation({
    async mutationFn() {
      const isConfirmed = await askConfirmation({
        title: t('account.settings.signOut.title'),
        message: t('account.settings.signOut.message'),
        confirmLabel: t('account.settings.signOut.label'),
      });
      if (isConfirmed) await signOut(device, session.token);
    },
  });

  const confirmRemoval = useMutation({
    async mutationFn() {
      const unsyncedCount = await countUnsyncedRecords(session.database);
      const photoCount = await countPhoneOnlyPhotos(session, device);
      const losses = [
        unsyncedCount > 0 && t('account.settings.remove.unsynced', { count: unsyncedCount }),
        photoCount > 0 && t('account.settings.remove.photos', { count: photoCount }),
      ].filter(Boolean);
      const isConfirmed = await askConfirmation({
        title: t('account.settings.remove.title'),
        message: losses.join(' ') || t('account.settings.remove.safe'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      });
      if (isConfirmed) await removeAccountFromDevice(session, device);
    },
  });

  return (
    <>
      <MenuRow
        icon="logout"
        title={t('account.settings.signOut.label')}
        subtitle={email ? t('account.settings.signedInAs', { email }) : undefined}
        onPress={confirmSignOut.mutate}
      />
      <MenuRow
        icon="cellphone-remove"
        title={t('account.settings.remove.label')}
        subtitle={t('account.settings.remove.detail')}
        onPress={confirmRemoval.mutate}
      />
      <MenuRow
        icon="trash-can-outline"
        title={t('account.settings.deletion.label')}
        isDestructive
        isLast
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
