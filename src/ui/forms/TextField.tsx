import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Text } from '../components/Text';
import { useTheme } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Fixed text before the input, such as `@`. */
  prefix?: string;
  /** Fixed text after the input, such as a unit. */
  suffix?: string;
  /** Marks the field without a message, when the message is shown elsewhere. */
  isInvalid?: boolean;
}

/** With `returnKeyType="next"`, the return key moves to the next field. */
export function TextField({
  label,
  error,
  hint,
  isFlexible,
  prefix,
  suffix,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const movesToNextField = inputProps.returnKeyType === 'next';

  return (
    <Field label={label} error={error} hint={hint} isFlexible={isFlexible}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          (isInvalid || Boolean(error)) && styles.invalid,
        ]}
      >
        {prefix ? <Text color="textMuted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          submitBehavior={movesToNextField ? 'submit' : undefined}
          onSubmitEditing={
            movesToNextField ? () => KeyboardController.setFocusTo('next') : undefined
          }
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? <Text color="textMuted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}
