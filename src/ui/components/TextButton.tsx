import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme';
import { heights } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'accentText',
  isDisabled,
  accessibilityLabel,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="bodyStrong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: heights.touchTarget,
    minWidth: heights.touchTarget,
    justifyContent: 'center',
  },
});
