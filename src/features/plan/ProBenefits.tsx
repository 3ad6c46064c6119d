import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';

const BENEFITS = [
  { key: 'formulas', icon: 'flask-outline' },
  { key: 'posts', icon: 'image-multiple-outline' },
  { key: 'studio', icon: 'view-split-vertical' },
  { key: 'lookbook', icon: 'book-open-page-variant-outline' },
  { key: 'statement', icon: 'file-document-outline' },
] as const;

export function ProBenefits() {
  const { t } = useTranslation();
  return (
    <View>
      {BENEFITS.map(({ key, icon }, index) => (
        <ListRow
          key={key}
          leading={<IconCircle icon={icon} />}
          title={t(`account.plan.benefits.${key}.title`)}
          subtitle={t(`account.plan.benefits.${key}.detail`)}
          hasDivider={index < BENEFITS.length - 1}
        />
      ))}
    </View>
  );
}
