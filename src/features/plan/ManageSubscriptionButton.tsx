import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { Button } from '../../ui/components/Button';

export function ManageSubscriptionButton({ isSmall }: { isSmall?: boolean }) {
  const { t } = useTranslation();
  const { billing, links } = useDevice();
  const openStore = useMutation({
    mutationFn: async () => links.openUrl((await billing.getStatus()).managementUrl),
  });
  return (
    <Button
      label={t('account.plan.manage')}
      variant="secondary"
      isSmall={isSmall}
      isLoading={openStore.isPending}
      onPress={openStore.mutate}
    />
  );
}
