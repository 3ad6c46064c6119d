import { formatDuration } from '@foilio/domain/formatters';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../core/session/useStylist';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { createStyles } from '../../ui/theme';
import { heights, radii, spacing } from '../../ui/tokens';
import { AllergyBadge } from '../clients/AllergyBadge';
import type { AppointmentWithClient } from './appointments.repository';
import { getClientName } from './getClientName';
import { StatusBadge } from './StatusBadge';

interface AppointmentRowProps {
  appointment: AppointmentWithClient;
  /** For a list that spans several days. */
  showsDate?: boolean;
  /** Follows the service. */
  detailText?: string;
  /** Badges, shown with the allergy and status badges. Must not be a control. */
  trailing?: ReactNode;
  hasDivider?: boolean;
}

export function AppointmentRow({
  appointment,
  showsDate,
  detailText,
  trailing,
  hasDivider = true,
}: AppointmentRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { id, client, status } = appointment;
  const subtitle = [showsDate && formatDate(appointment.start), appointment.service, detailText]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <View style={styles.time}>
        <Text variant="bodyStrong" isTabular>
          {formatTime(appointment.start)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDuration(appointment.durationMin)}
        </Text>
      </View>
      <View style={[styles.bar, status !== 'booked' && styles.mutedBar]} />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {getClientName(appointment)}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {client && <AllergyBadge client={client} />}
        {status !== 'booked' && <StatusBadge status={status} />}
        {trailing}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: heights.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 12,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  time: { minWidth: 74, gap: 2 },
  bar: { width: 3, alignSelf: 'stretch', borderRadius: radii.full, backgroundColor: colors.accent },
  mutedBar: { backgroundColor: colors.border },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  text: { flexGrow: 1, flexBasis: 120, gap: 2 },
}));
