import { formatDuration } from '@foilio/domain/formatters';
import { getAppointmentPhase } from '@foilio/domain/scheduling/agenda';
import { getAppointmentRange } from '@foilio/domain/scheduling/conflicts';
import { getInitials } from '@foilio/domain/text';
import { countMinutesBetween } from '@foilio/domain/time/instant';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/session/useNow';
import { useFormatters } from '../../core/session/useStylist';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { Row } from '../../ui/layout/Stacks';
import { overlayColors, radii, spacing } from '../../ui/tokens';
import type { AppointmentWithClient } from '../appointments/appointments.repository';
import { getClientName } from '../appointments/getClientName';
import { AllergyBadge } from '../clients/AllergyBadge';
import { PostPhoto } from '../photos/PostPhoto';
import { FeaturedReminders } from './FeaturedReminders';
import { LastFormulaButton } from './LastFormulaButton';

interface FeaturedAppointmentProps {
  appointment: AppointmentWithClient;
}

function PhaseLabel({ appointment }: FeaturedAppointmentProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { start, end } = getAppointmentRange(appointment);
  const phase = getAppointmentPhase(appointment, now);
  // A countdown of the booked gap would be mistaken for the formula's timer, which can end sooner.
  const labelKey = phase === 'processing' ? 'inProgress' : phase;
  const remainingMin = Math.ceil(countMinutesBetween(now, phase === 'upcoming' ? start : end));
  return (
    <Text variant="overline" color="heroAccent">
      {t(`today.hero.phases.${labelKey}`, { duration: formatDuration(remainingMin) })}
    </Text>
  );
}

function ClientPortrait({ appointment }: FeaturedAppointmentProps) {
  const { client } = appointment;
  return (
    <View aria-hidden style={styles.portrait}>
      <Text variant="title" color="heroAccent" allowFontScaling={false}>
        {getInitials(getClientName(appointment))}
      </Text>
      {client && (client.photoId || client.photoUrl) ? (
        <PostPhoto
          photoId={client.photoId}
          url={client.photoUrl}
          size="thumbnail"
          fallback={null}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export function FeaturedAppointment({ appointment }: FeaturedAppointmentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormatters();
  const { id: appointmentId, clientId, client, service, start, durationMin } = appointment;

  return (
    <>
      <Touchable
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
        style={styles.summary}
      >
        <ClientPortrait appointment={appointment} />
        <View style={styles.text}>
          <PhaseLabel appointment={appointment} />
          <View style={styles.nameRow}>
            <Text variant="title" color="onHero" numberOfLines={2} style={styles.name}>
              {getClientName(appointment)}
            </Text>
            <AllergyBadge client={client} />
          </View>
          {service ? (
            <Text variant="caption" color="onHeroMuted" numberOfLines={2}>
              {service}
            </Text>
          ) : null}
          <Text variant="caption" color="onHeroMuted">
            {formatTimeRange(start, durationMin)}
          </Text>
        </View>
      </Touchable>
      <FeaturedReminders clientId={clientId} />
      <Row align="stretch" style={styles.actions}>
        <LastFormulaButton clientId={clientId} style={styles.action} />
        <Button
          label={t('today.hero.checkOut')}
          icon="check"
          variant="heroSecondary"
          isSmall
          style={styles.action}
          onPress={() => navigation.navigate('VisitLog', { appointmentId })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  portrait: {
    width: 64,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: overlayColors.heroSurface,
  },
  text: { flex: 1, gap: 2 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
