import { useFormatters } from '../../core/session/useStylist';
import { Text, type TextProps } from '../../ui/components/Text';

export function AmountText({ amountCents, ...props }: TextProps & { amountCents: number }) {
  const { formatMoney } = useFormatters();
  return (
    <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4} {...props}>
      {formatMoney(amountCents)}
    </Text>
  );
}
