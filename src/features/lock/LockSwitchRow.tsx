import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useLocalValue } from '../../core/query/useLocalQuery';
import { useSession } from '../../core/session/useSession';
import { IconCircle } from '../../ui/components/IconCircle';
import { SwitchRow } from '../../ui/forms/SwitchRow';
import { LOCK_ENABLED_KEY } from './lockSetting';

export function LockSwitchRow() {
  const { t } = useTranslation();
  const { biometrics, appLifecycle } = useDevice();
  const session = useSession();
  const isEnabled = useLocalValue<boolean>(LOCK_ENABLED_KEY) === true;
  const { data: capability, refetch } = useQuery({
    queryKey: ['biometricCapability'],
    queryFn: () => biometrics.getCapability(),
    gcTime: 0,
  });
  useEffect(() => appLifecycle.subscribe(() => void refetch()), [appLifecycle, refetch]);

  const setLockEnabled = useMutation({
    async mutationFn(shouldEnable: boolean) {
      // Proves that the stylist can unlock before she depends on it.
      if (
        shouldEnable &&
        (await biometrics.authenticate(t('account.settings.lock.prompt'))) !== 'success'
      )
        return;
      await session.write(writer => writer.setLocalValue(LOCK_ENABLED_KEY, shouldEnable));
    },
  });

  const isUnavailable = !isEnabled && (capability === 'none' || capability === 'passcode');
  return (
    <SwitchRow
      label={t('account.settings.lock.label')}
      description={t(
        isUnavailable ? 'account.settings.lock.unavailable' : 'account.settings.lock.description',
      )}
      leading={<IconCircle icon={capability === 'face' ? 'face-recognition' : 'fingerprint'} />}
      value={isEnabled}
      isDisabled={isUnavailable || setLockEnabled.isPending}
      onChange={setLockEnabled.mutate}
    />
  );
}
