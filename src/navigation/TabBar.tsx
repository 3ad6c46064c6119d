import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/components/Icon';
import { Text } from '../ui/components/Text';
import { Touchable } from '../ui/components/Touchable';
import { useBottomInset } from '../ui/layout/useBottomInset';
import { useGutter } from '../ui/layout/useGutter';
import { createStyles } from '../ui/theme';
import { heights, radii, spacing } from '../ui/tokens';
import type { TabRoutes } from './routes/root.routes';

const TABS = {
  Today: { labelKey: 'today', icon: 'weather-sunny', selectedIcon: 'white-balance-sunny' },
  Clients: {
    labelKey: 'clients',
    icon: 'account-multiple-outline',
    selectedIcon: 'account-multiple',
  },
  Calendar: {
    labelKey: 'calendar',
    icon: 'calendar-blank-outline',
    selectedIcon: 'calendar-blank',
  },
  Portfolio: {
    labelKey: 'portfolio',
    icon: 'image-multiple-outline',
    selectedIcon: 'image-multiple',
  },
  More: {
    labelKey: 'more',
    icon: 'dots-horizontal-circle-outline',
    selectedIcon: 'dots-horizontal-circle',
  },
} as const satisfies Record<
  keyof TabRoutes,
  { labelKey: string; icon: IconName; selectedIcon: IconName }
>;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingHorizontal = useGutter() - spacing.sm;
  const paddingBottom = Math.max(useBottomInset() - spacing.sm, spacing.xs);
  return (
    <View role="tablist" style={[styles.bar, { paddingHorizontal, paddingBottom }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon, selectedIcon } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'accentText';
        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        }
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={25} color={color} />
            <Text
              variant="badge"
              color={color}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
              style={styles.label}
            >
              {t(`common.tabs.${labelKey}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 4,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: '0 -4px 14px rgba(0, 0, 0, 0.04)',
  },
  tab: {
    flex: 1,
    minHeight: heights.input,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  label: { fontSize: 11 },
}));
