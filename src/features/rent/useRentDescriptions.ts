import type { RentSegment, RentTerms } from '@foilio/domain/money/rent';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../core/session/useStylist';

export function useRentDescriptions() {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  /** For example `$600 a month`. */
  function describeRate({ amountCents, period }: RentTerms): string {
    if (amountCents === 0) return t('money.rent.none');
    return t(`money.rent.rate.${period}`, { amount: formatPrice(amountCents) });
  }

  /** For example `7 days of $600 a month`. */
  function describeSegment({ rate, dayCount }: RentSegment): string {
    return t('money.rent.segment', { count: dayCount, rate: describeRate(rate) });
  }

  return { describeRate, describeSegment };
}
