import { formatLocalDate } from '@foilio/domain/time/localDate';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { Row } from '../../ui/layout/Stacks';
import { useGutter } from '../../ui/layout/useGutter';
import { ActionSheet, type SheetAction } from '../../ui/overlays/ActionSheet';
import { createStyles } from '../../ui/theme';
import { overlayColors, radii, spacing } from '../../ui/tokens';

const MAX_DISPLAY_NAME_LENGTH = 18;

function AddButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actions: SheetAction[] = [
    {
      label: t('today.add.appointment'),
      description: t('today.add.appointmentDescription'),
      icon: 'calendar-plus',
      onPress: () => navigation.navigate('AppointmentEdit'),
    },
    {
      label: t('common.walkIn'),
      description: t('today.add.walkInDescription'),
      icon: 'walk',
      onPress: () => navigation.navigate('VisitLog'),
    },
    {
      label: t('today.add.client'),
      description: t('today.add.clientDescription'),
      icon: 'account-plus-outline',
      onPress: () => navigation.navigate('ClientEdit'),
    },
    {
      label: t('today.add.post'),
      description: t('today.add.postDescription'),
      icon: 'camera-plus-outline',
      onPress: () => navigation.navigate('PostEdit'),
    },
  ];
  return (
    <>
      <IconButton
        icon="plus"
        label={t('today.add.title')}
        variant="heroSurface"
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={t('today.add.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={actions}
      />
    </>
  );
}

/** The date and the business name, above a card that holds `children`. */
export function TodayHero({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { businessName } = useStylist();
  return (
    <View style={[styles.hero, { paddingHorizontal: useGutter() }]}>
      <Row>
        <View style={styles.heading}>
          <Text variant="overline" color="heroAccent">
            {formatLocalDate(useToday(), 'dddd, MMMM D')}
          </Text>
          <Text
            variant={businessName.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
            color="onHero"
            role="heading"
            numberOfLines={2}
          >
            {businessName}
          </Text>
        </View>
        <AddButton />
      </Row>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  hero: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.hero,
  },
  heading: { flex: 1, gap: 2 },
  card: {
    minHeight: 164,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: overlayColors.heroBorder,
    backgroundColor: overlayColors.heroSurface,
  },
}));
