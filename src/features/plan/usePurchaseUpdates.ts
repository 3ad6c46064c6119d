import { useEffect } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { useStylist } from '../../core/session/useStylist';
import { useIsOnline } from '../../stores/connectivity.store';
import { redeemPurchase, redeemPurchases } from './purchases.service';

/** Redeems renewals, approved purchases, and purchases that the server has not confirmed yet. */
export function usePurchaseUpdates(): void {
  const { billing, appLifecycle } = useDevice();
  const session = useSession();
  const isOnline = useIsOnline();
  const { plan } = useStylist();

  useEffect(
    () => billing.subscribeToPurchases(proof => void redeemPurchase(session, billing, proof)),
    [billing, session],
  );

  useEffect(() => {
    if (!isOnline || plan === 'pro') return;
    function redeemOwnedPurchases(): void {
      // An unreachable store is asked again at the next foreground.
      billing.getStatus().then(
        ({ ownedPurchases }) => redeemPurchases(session, billing, ownedPurchases),
        () => undefined,
      );
    }
    redeemOwnedPurchases();
    return appLifecycle.subscribe(status => {
      if (status === 'active') redeemOwnedPurchases();
    });
  }, [appLifecycle, billing, isOnline, plan, session]);
}
