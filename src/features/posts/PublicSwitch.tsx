import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/components/Card';
import { IconCircle } from '../../ui/components/IconCircle';
import { SwitchRow } from '../../ui/forms/SwitchRow';

interface PublicSwitchProps {
  isPublic: boolean;
  onChange: (isPublic: boolean) => void;
}

export function PublicSwitch({ isPublic, onChange }: PublicSwitchProps) {
  const { t } = useTranslation();
  return (
    <Card variant="list">
      <SwitchRow
        label={t('portfolio.visibility.label')}
        description={t(isPublic ? 'portfolio.visibility.public' : 'portfolio.visibility.private')}
        leading={<IconCircle icon={isPublic ? 'earth' : 'lock-outline'} />}
        value={isPublic}
        onChange={onChange}
      />
    </Card>
  );
}
