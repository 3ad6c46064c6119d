import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface StepperFieldProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  step: number;
  valueText: string;
  /** Muted text after `valueText`. */
  detailText?: string;
  onChange: (value: number) => void;
}

export function StepperField({
  value,
  min,
  max,
  step,
  valueText,
  detailText,
  onChange,
  ...fieldProps
}: StepperFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.frame, styles.frame, Boolean(error) && fieldStyles.invalid]}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="bodyStrong" isCentered aria-live="polite" style={fieldStyles.flexible}>
          {valueText}
          {detailText ? (
            <Text variant="caption" color="textMuted">{` · ${detailText}`}</Text>
          ) : null}
        </Text>
        <IconButton
          icon="plus"
          label={t('common.increase', { label })}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ frame: { gap: 0, paddingHorizontal: 4 } });
