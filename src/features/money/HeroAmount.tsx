import { useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../core/session/useStylist';
import { Text } from '../../ui/components/Text';

const MAX_FONT_SIZE = 42;
/** The gutters and card padding on both sides. */
const HORIZONTAL_INSET = 70;
/** An upper bound for the mean advance of the display font's digits, in em. */
const CHARACTER_WIDTH_EM = 0.6;

/** The headline figure of a hero card: red when negative, and sized to fit one line. */
export function HeroAmount({ label, amountCents }: { label: string; amountCents: number }) {
  const { width } = useWindowDimensions();
  const amountText = useFormatters().formatMoney(amountCents);
  const fittingFontSize = (width - HORIZONTAL_INSET) / (amountText.length * CHARACTER_WIDTH_EM);
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor(fittingFontSize));
  return (
    <View accessible role="group" aria-label={`${label}: ${amountText}`}>
      <Text variant="overline" color="heroAccent">
        {label}
      </Text>
      <Text
        variant="display"
        color={amountCents < 0 ? 'heroDanger' : 'onHero'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
      >
        {amountText}
      </Text>
    </View>
  );
}
