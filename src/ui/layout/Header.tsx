import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { heights, spacing } from '../tokens';
import { useGutter } from './useGutter';

interface HeaderProps {
  title: string;
  /** `close` for forms. */
  backIcon?: 'back' | 'close';
  onBack?: () => void;
  /** An `IconButton`. */
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, backIcon = 'back', onBack, action }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { marginTop: insets.top, paddingHorizontal: useGutter() - spacing.sm },
      ]}
    >
      <IconButton
        icon={backIcon === 'close' ? 'close' : 'chevron-left'}
        label={t(`common.${backIcon}`)}
        onPress={onBack ?? navigation.goBack}
      />
      <Text
        variant="title"
        role="heading"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** The header of a tab: a large title, and `IconButton` children at the end. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        styles.tabHeader,
        { marginTop: insets.top, paddingHorizontal: useGutter() },
      ]}
    >
      <Text variant="display" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: heights.header, flexDirection: 'row', alignItems: 'center' },
  tabHeader: { gap: spacing.sm, paddingVertical: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: heights.touchTarget, flexDirection: 'row', justifyContent: 'flex-end' },
});
