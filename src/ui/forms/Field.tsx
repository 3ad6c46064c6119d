import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Text } from '../components/Text';
import { createStyles } from '../theme';
import { heights, radii, spacing, typography } from '../tokens';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  /** Shares the width of a `Row` equally with its siblings. */
  isFlexible?: boolean;
}

/** The label, error and hint around a control. */
export function Field({
  label,
  error,
  hint,
  isFlexible,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();

  // On a phone, the alert role alone announces nothing.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [error, label]);

  return (
    <View style={[styles.field, isFlexible && styles.flexible]}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyles(colors => ({
  field: { gap: spacing.xs },
  flexible: { flex: 1 },
  frame: {
    minHeight: heights.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
}));
