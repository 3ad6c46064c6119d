import { StyleSheet, View } from 'react-native';
import { useColor } from '../theme';
import { radii } from '../tokens';
import { TONE_COLORS, type Tone } from '../tones';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 38 }: IconCircleProps) {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: useColor(background) }]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
