import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

export function MoreScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.more')} />} />;
}
