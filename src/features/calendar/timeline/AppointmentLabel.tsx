import { getFirstName } from '@foilio/domain/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../../core/session/useStylist';
import { Icon } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { getClientName } from '../../appointments/getClientName';
import { hasAllergy } from '../../clients/allergies';
import { AllergyBadge } from '../../clients/AllergyBadge';
import { GRID_FONT_SIZE_MULTIPLIER } from '../DayCell';
import type { PositionedEntry } from './dayLayout';
import { COMPACT_MAX_WIDTH } from './timelineGeometry';

const ALLERGY_BADGE_MIN_WIDTH = 190;
const BADGE_HEIGHT = 26;
const TWO_LINE_HEIGHT = 40;

interface AppointmentLabelProps {
  entry: PositionedEntry;
  width: number;
  /** The height above the processing gap, or of the whole block. */
  height: number;
}

/** Shows as much as fits. The block's accessibility label always has all of it. */
export function AppointmentLabel({ entry, width, height }: AppointmentLabelProps) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { appointment, isNested, hasOverlap } = entry;
  const { client, service, status, start, durationMin } = appointment;
  const name = getClientName(appointment);
  const color = isNested ? 'onPrimary' : 'text';
  const mutedColor = isNested ? 'onPrimary' : 'textMuted';
  const isCompact = width < COMPACT_MAX_WIDTH;
  const hasBadgeRoom = width >= ALLERGY_BADGE_MIN_WIDTH && height >= BADGE_HEIGHT * fontScale;
  const hasSecondLine = height >= TWO_LINE_HEIGHT * fontScale;
  const iconSize = isCompact ? 12 : 16;

  const icons = (
    <>
      {client && hasAllergy(client) && !hasBadgeRoom && (
        <Icon name="alert-circle" size={iconSize} color={isNested ? 'onPrimary' : 'danger'} />
      )}
      {hasOverlap && (
        <Icon name="alert" size={iconSize} color={isNested ? 'onPrimary' : 'danger'} />
      )}
      {status === 'completed' && <Icon name="check" size={iconSize} color={mutedColor} />}
    </>
  );

  if (isCompact) {
    return (
      <View style={[styles.compact, !hasSecondLine && styles.compactRow]}>
        <Text
          variant="badge"
          color={color}
          numberOfLines={1}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={GRID_FONT_SIZE_MULTIPLIER}
          style={styles.compactName}
        >
          {getFirstName(name)}
        </Text>
        <View style={styles.compactRow}>{icons}</View>
      </View>
    );
  }

  // The hour axis already says AM or PM.
  const timeText = formatTimeRange(start, durationMin).replace(/ [AP]M/g, '');
  const details = [hasOverlap && t('appointments.calendar.overlap'), service, timeText];
  const detailLineCount = height >= (TWO_LINE_HEIGHT + 24) * fontScale ? 2 : 1;
  return (
    <View style={[styles.full, height >= (TWO_LINE_HEIGHT + 12) * fontScale && styles.padded]}>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.name}>
            {name}
            {!hasSecondLine && service ? (
              <Text variant="caption" color={mutedColor}>{` · ${service}`}</Text>
            ) : null}
          </Text>
          {icons}
        </View>
        {hasSecondLine && (
          <Text variant="caption" color={mutedColor} numberOfLines={detailLineCount}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
      {hasBadgeRoom && (
        <View style={styles.badge}>
          <AllergyBadge client={client} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { paddingLeft: 2, paddingTop: 1 },
  compactRow: { flexDirection: 'row', alignItems: 'center' },
  compactName: { flexShrink: 1, fontSize: 11, lineHeight: 14 },
  full: { flexDirection: 'row', gap: 4, paddingLeft: 10, paddingRight: 6, paddingTop: 1 },
  padded: { paddingTop: 7 },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
  badge: { marginTop: 3 },
});
