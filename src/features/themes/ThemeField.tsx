import { THEMES } from '@foilio/domain/themes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '../../ui/components/ChipRow';
import { Field } from '../../ui/forms/Field';
import { ThemeSwatch } from './ThemeSwatch';

const SWATCH_WIDTH = 84;

interface ThemeFieldProps {
  themeId: number;
  onChange: (themeId: number) => void;
}

export function ThemeField({ themeId, onChange }: ThemeFieldProps) {
  const { t } = useTranslation();
  const label = t('account.setup.theme');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        <ChipRow isScrollable>
          {THEMES.map(theme => (
            <ThemeSwatch
              key={theme.id}
              theme={theme}
              width={SWATCH_WIDTH}
              isSelected={theme.id === themeId}
              onPress={() => onChange(theme.id)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
