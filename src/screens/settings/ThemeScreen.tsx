import { THEMES } from '@foilio/domain/themes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStylist } from '../../core/session/useStylist';
import { useUpdateStylist } from '../../features/profile/useUpdateStylist';
import { ThemeSwatch } from '../../features/themes/ThemeSwatch';
import { Text } from '../../ui/components/Text';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

/** A choice applies at once, so the whole app is the preview. */
export function ThemeScreen() {
  const { t } = useTranslation();
  const { themeId } = useStylist();
  const updateStylist = useUpdateStylist();
  const title = t('account.settings.theme');
  return (
    <Screen header={<Header title={title} />}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {THEMES.map(theme => (
          <ThemeSwatch
            key={theme.id}
            theme={theme}
            width="25%"
            isSelected={theme.id === themeId}
            onPress={() => updateStylist.mutate({ themeId: theme.id })}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted" isCentered>
        {t('account.settings.themeDetail')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
});
