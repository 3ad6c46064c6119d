import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { createStyles, useTheme } from '../theme';
import { useFieldStyles } from './Field';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={[fieldStyles.frame, styles.frame]}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        style={fieldStyles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { minHeight: 46, paddingRight: 0, backgroundColor: colors.surface },
}));
