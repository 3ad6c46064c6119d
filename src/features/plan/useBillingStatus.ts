import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../core/device/DeviceServices';
import { useIsOnline } from '../../stores/connectivity.store';

export function useBillingStatus() {
  const { billing } = useDevice();
  return useQuery({
    queryKey: ['billingStatus'],
    queryFn: () => billing.getStatus(),
    staleTime: 0,
    enabled: useIsOnline(),
  });
}
