import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../core/device/DeviceServices';

const QUERY_KEY = ['notificationAccess'];

/** The values are undefined until the first check, and are checked again on each foreground. */
export function useNotificationAccess() {
  const { notifier, appLifecycle } = useDevice();
  const queryClient = useQueryClient();
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => ({
      permission: await notifier.getPermission(),
      canScheduleExactly: await notifier.canScheduleExactly(),
    }),
    staleTime: 0,
  });

  useEffect(
    () =>
      appLifecycle.subscribe(status => {
        if (status === 'active') void refetch({ cancelRefetch: false });
      }),
    [appLifecycle, refetch],
  );

  function recheckAfter(request: Promise<unknown>): void {
    request.then(() => queryClient.invalidateQueries({ queryKey: QUERY_KEY })).catch(console.warn);
  }

  return {
    permission: data?.permission,
    canScheduleExactly: data?.canScheduleExactly,
    /** Shows the system's prompt, unless the user has already answered it. */
    requestPermission(): void {
      if (data?.permission === 'undetermined') recheckAfter(notifier.requestPermission());
    },
    requestExactAlarms(): void {
      recheckAfter(notifier.openExactAlarmSettings());
    },
  };
}
