import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';

export function AllergyReviewPrompt({ onReview }: { onReview: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={t('clients.allergy.reviewTitle')}
      message={t('clients.allergy.reviewMessage')}
    >
      <Button
        label={t('clients.allergy.reviewAction')}
        variant="secondary"
        isSmall
        onPress={onReview}
      />
    </Banner>
  );
}
