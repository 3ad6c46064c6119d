import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../core/session/useStylist';
import { Text } from '../../ui/components/Text';

export function ServicePrice({ priceCents }: { priceCents: number }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Text variant="bodyStrong" isTabular>
      {priceCents === 0 ? t('today.services.free') : formatPrice(priceCents)}
    </Text>
  );
}
