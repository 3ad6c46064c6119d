import { SIGN_IN_CODE_LENGTH } from '@foilio/domain/api/account';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../ui/components/Text';
import { Field } from '../../ui/forms/Field';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One transparent input lies over the boxes, so paste and one-time-code autofill work. */
export function CodeInput({ code, error, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('account.code.label');
  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.activeBox,
                Boolean(error) && styles.invalidBox,
              ]}
            >
              <Text variant="display" isTabular style={styles.digit}>
                {code.charAt(index)}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.text, backgroundColor: colors.background },
  invalidBox: { borderColor: colors.danger },
  digit: { fontSize: 26 },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.surface },
}));
