import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { Banner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';

interface PermissionExplainerProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why a denied permission is needed, and opens the system's settings for the app. */
export function PermissionExplainer(props: PermissionExplainerProps) {
  const { t } = useTranslation();
  const { links } = useDevice();
  return (
    <Banner tone="warning" {...props}>
      <Button
        label={t('common.openSettings')}
        variant="secondary"
        isSmall
        onPress={() => void links.openAppSettings()}
      />
    </Banner>
  );
}
