import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { showToast } from '../../ui/overlays/toast';
import { purchasePro, restorePro } from './purchases.service';
import { useIsPro } from './useIsPro';

export type Upgrade = ReturnType<typeof useUpgrade>;

/** Calls `onUpgraded` when Pro starts, which can also follow an approval or another device's sync. */
export function useUpgrade(onUpgraded: () => void) {
  const { t } = useTranslation();
  const { billing } = useDevice();
  const session = useSession();
  const isPro = useIsPro();
  const [wasPro] = useState(isPro);
  const storeAction = useMutation({
    mutationFn: (action: 'purchase' | 'restore') =>
      (action === 'purchase' ? purchasePro : restorePro)(session, billing),
  });

  const finishUpgrade = useEffectEvent(() => {
    showToast(t(`account.plan.${storeAction.variables === 'restore' ? 'restored' : 'welcome'}`));
    onUpgraded();
  });
  useEffect(() => {
    if (isPro && !wasPro) finishUpgrade();
  }, [isPro, wasPro]);

  return {
    /** The plan at mount, so that the screen does not change while it closes after an upgrade. */
    wasPro,
    pendingAction: storeAction.isPending ? storeAction.variables : null,
    outcome: storeAction.data,
    purchase: () => storeAction.mutate('purchase'),
    restore: () => storeAction.mutate('restore'),
  };
}
