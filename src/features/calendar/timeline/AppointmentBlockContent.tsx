import { View } from 'react-native';
import { createStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { AppointmentLabel } from './AppointmentLabel';
import type { PositionedEntry } from './dayLayout';
import { ProcessingStripes } from './ProcessingStripes';
import type { BlockFrame } from './timelineGeometry';

interface AppointmentBlockContentProps {
  entry: PositionedEntry;
  blockFrame: BlockFrame;
  isCompact: boolean;
}

/** Draws an appointment so that it fills its parent. */
export function AppointmentBlockContent({
  entry,
  blockFrame: { frame, gapFrame },
  isCompact,
}: AppointmentBlockContentProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.block,
        isCompact && styles.compact,
        entry.appointment.status === 'completed' && styles.completed,
        entry.isNested && styles.nested,
        entry.hasOverlap && styles.overlapping,
      ]}
    >
      {gapFrame && <ProcessingStripes {...gapFrame} width={frame.width} />}
      <AppointmentLabel entry={entry} width={frame.width} height={gapFrame?.top ?? frame.height} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  block: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentSurface,
    // Separates back-to-back blocks without shrinking their touch targets.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.background,
  },
  compact: { borderRadius: 6, borderLeftWidth: 2 },
  completed: { borderLeftColor: colors.success, backgroundColor: colors.successSurface },
  nested: { borderLeftWidth: 0, backgroundColor: colors.primary, outlineWidth: 0 },
  overlapping: { borderWidth: 1, borderColor: colors.danger, borderLeftColor: colors.danger },
}));
