import { Text, type TextProps } from '../../ui/components/Text';
import { toPoints } from './cardFormats';

const LINE_HEIGHT_RATIO = 1.25;
const OVERLINE_SPACING_RATIO = 0.1;

/** Text of a fixed size in pixels of the exported image. It is one line by default. */
export function CardText({ sizePx, style, ...props }: TextProps & { sizePx: number }) {
  const fontSize = toPoints(sizePx);
  const letterSpacing = props.variant === 'overline' ? fontSize * OVERLINE_SPACING_RATIO : 0;
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, letterSpacing }, style]}
    />
  );
}
