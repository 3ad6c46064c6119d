import { MAX_QUANTITY } from '@foilio/domain/entities/supplies';
import { addQuantity } from '@foilio/domain/stock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { createStyles } from '../../ui/theme';
import { heights, MOTION_DURATION_MS, radii } from '../../ui/tokens';
import { QuantitySheet, type QuantityPrompt } from './QuantitySheet';
import { formatQuantity } from './supplyText';

const SLIDE_DISTANCE = 12;

interface QuantityStepperProps extends QuantityPrompt {
  onStep: (delta: -1 | 1) => void;
}

/** Pressing the number opens a sheet for typing it. */
export function QuantityStepper({ onStep, ...prompt }: QuantityStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, unit, quantity } = prompt;
  // A copy of the props, because a list can recycle this row for another item while the sheet is open.
  const [openPrompt, setOpenPrompt] = useState<QuantityPrompt>();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()),
    transform: [{ translateY: offset.get() * SLIDE_DISTANCE }],
  }));

  function stepQuantity(delta: -1 | 1): void {
    offset.set(
      withSequence(
        withTiming(delta, { duration: 0 }),
        withTiming(0, { duration: MOTION_DURATION_MS }),
      ),
    );
    onStep(delta);
    AccessibilityInfo.announceForAccessibility(formatQuantity(addQuantity(quantity, delta), unit));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label: name })}
        isDisabled={quantity <= 0}
        onPress={() => stepQuantity(-1)}
      />
      <Touchable
        aria-label={t('money.supplies.quantityLabel', {
          name,
          quantity: formatQuantity(quantity, unit),
        })}
        onPress={() => setOpenPrompt(prompt)}
        style={styles.value}
      >
        <Animated.View style={slideStyle}>
          <Text variant="bodyStrong" isTabular isCentered maxFontSizeMultiplier={1.4}>
            {quantity}
          </Text>
        </Animated.View>
      </Touchable>
      <IconButton
        icon="plus"
        label={t('common.increase', { label: name })}
        isDisabled={quantity + 1 > MAX_QUANTITY}
        onPress={() => stepQuantity(1)}
      />
      {openPrompt && <QuantitySheet {...openPrompt} onClose={() => setOpenPrompt(undefined)} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  stepper: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.surface },
  value: { minWidth: heights.touchTarget, justifyContent: 'center' },
}));
