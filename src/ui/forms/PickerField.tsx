import { Keyboard } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface PickerFieldProps extends FieldProps {
  valueText?: string;
  placeholder?: string;
  icon?: IconName;
  /** Marks the field without a message, when the message is shown elsewhere. */
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  valueText,
  placeholder = '',
  icon = 'chevron-down',
  isInvalid,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.frame, (isInvalid || Boolean(fieldProps.error)) && styles.invalid]}
      >
        <Text color={valueText ? 'text' : 'textMuted'} numberOfLines={2} style={styles.flexible}>
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={20} color="textMuted" />
      </Touchable>
    </Field>
  );
}
