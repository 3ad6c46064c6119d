import type { Agenda } from '@foilio/domain/scheduling/agenda';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../stores/connectivity.store';
import { useSyncStore } from '../../stores/sync.store';
import { Button } from '../../ui/components/Button';
import { Icon, type IconName } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Row } from '../../ui/layout/Stacks';
import { useColor } from '../../ui/theme';
import { overlayColors, radii, spacing } from '../../ui/tokens';
import type { AppointmentWithClient } from '../appointments/appointments.repository';
import { FeaturedAppointment } from './FeaturedAppointment';
import { useTodayVisits } from './useTodayVisits';

interface HeroMessageProps {
  icon: IconName | 'spinner';
  title: string;
  message: string;
  children?: ReactNode;
}

function HeroMessage({ icon, title, message, children }: HeroMessageProps) {
  const spinnerColor = useColor('heroAccent');
  return (
    <>
      <Row gap="md">
        <View style={styles.icon}>
          {icon === 'spinner' ? (
            <ActivityIndicator aria-hidden color={spinnerColor} />
          ) : (
            <Icon name={icon} size={28} color="heroAccent" />
          )}
        </View>
        <View aria-live="polite" style={styles.text}>
          <Text variant="title" color="onHero" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {message}
          </Text>
        </View>
      </Row>
      {children}
    </>
  );
}

function FirstSyncMessage() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { phase, syncNow } = useSyncStore();
  if (isOnline && phase !== 'failed') {
    return (
      <HeroMessage
        icon="spinner"
        title={t('today.hero.loadingTitle')}
        message={t('today.hero.loadingMessage')}
      />
    );
  }
  return (
    <HeroMessage
      icon="cloud-download-outline"
      title={t('today.hero.interruptedTitle')}
      message={t('today.hero.interruptedMessage')}
    >
      <Button
        label={t('common.retry')}
        variant="heroSecondary"
        isSmall
        onPress={() => void syncNow()}
      />
    </HeroMessage>
  );
}

interface HeroContentProps {
  agenda: Agenda<AppointmentWithClient>;
  hasSynced: boolean;
}

export function HeroContent({ agenda: { featured, closed }, hasSynced }: HeroContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visitCount = useTodayVisits()?.visitCount ?? 0;
  if (featured) return <FeaturedAppointment appointment={featured} />;
  if (!hasSynced) return <FirstSyncMessage />;

  const addButtons = (
    <Row align="stretch" style={styles.buttons}>
      <Button
        label={t('today.hero.addAppointment')}
        icon="plus"
        variant="heroPrimary"
        isSmall
        style={styles.button}
        onPress={() => navigation.navigate('AppointmentEdit')}
      />
      <Button
        label={t('common.walkIn')}
        icon="walk"
        variant="heroSecondary"
        isSmall
        style={styles.button}
        onPress={() => navigation.navigate('VisitLog')}
      />
    </Row>
  );
  if (closed.length === 0) {
    return (
      <HeroMessage
        icon="seat-outline"
        title={t('today.hero.emptyTitle')}
        message={t('today.hero.emptyMessage', { count: visitCount })}
      >
        {addButtons}
      </HeroMessage>
    );
  }
  const count = closed.filter(({ status }) => status === 'completed').length;
  return (
    <HeroMessage
      icon="check-all"
      title={t('today.hero.finishedTitle')}
      message={t('today.hero.finishedMessage', { count })}
    >
      {addButtons}
    </HeroMessage>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 56,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: overlayColors.heroSurface,
  },
  text: { flex: 1, gap: 2 },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
