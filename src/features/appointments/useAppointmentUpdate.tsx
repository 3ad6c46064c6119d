import type { Appointment } from '@foilio/domain/entities/scheduling';
import type { Instant } from '@foilio/domain/time/instant';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import type { RecordChanges } from '../../core/sync/RecordWriter';
import { Text } from '../../ui/components/Text';
import { Sheet } from '../../ui/overlays/Sheet';
import { showToast } from '../../ui/overlays/toast';
import type { AppointmentWithClient } from './appointments.repository';
import { findNextSlots } from './availability.repository';
import { ConflictBanner } from './ConflictBanner';
import { updateAppointment } from './saveAppointment';

interface Update {
  baseline: Appointment;
  changes: Pick<RecordChanges<'appointment'>, 'start' | 'status'>;
}

interface BlockedUpdate extends Update {
  conflict: AppointmentWithClient;
  nextSlots: Instant[];
}

/** Moves an appointment or sets its status without the form. Render `conflictSheet` once. */
export function useAppointmentUpdate() {
  const { t } = useTranslation();
  const stylist = useStylist();
  const { formatDateTime } = useFormatters();
  // Keeps its value while the sheet fades out.
  const [blockedUpdate, setBlockedUpdate] = useState<BlockedUpdate | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const mutation = useWriteMutation(async (writer, update: Update) => {
    const result = await updateAppointment(writer, update);
    if (result.outcome === 'saved') return null;
    const candidate = { ...update.baseline, ...update.changes };
    const nextSlots = await findNextSlots(writer, candidate, stylist, writer.now);
    // A move to the appointment's own start is no move.
    const otherSlots = nextSlots.filter(slot => slot !== update.baseline.start);
    return { ...update, conflict: result.conflict, nextSlots: otherSlots };
  });

  function showOutcome(blocked: BlockedUpdate | null, { changes }: Update): void {
    setIsSheetVisible(blocked !== null);
    if (blocked) setBlockedUpdate(blocked);
    else if (changes.start) {
      showToast(t('appointments.moved', { dateTime: formatDateTime(changes.start) }));
    }
  }

  /** Resolves when the write has finished, whether or not it was saved. */
  function applyUpdate(baseline: Appointment, changes: Update['changes']): Promise<void> {
    return new Promise(resolve =>
      mutation.mutate(
        { baseline, changes },
        { onSuccess: showOutcome, onSettled: () => resolve() },
      ),
    );
  }

  const conflictSheet = blockedUpdate && (
    <Sheet
      title={t('appointments.conflict.sheetTitle')}
      isVisible={isSheetVisible}
      onClose={() => setIsSheetVisible(false)}
    >
      <ConflictBanner
        conflict={blockedUpdate.conflict}
        requestedStart={blockedUpdate.changes.start ?? blockedUpdate.baseline.start}
        nextSlots={blockedUpdate.nextSlots}
        onChooseSlot={start =>
          applyUpdate(blockedUpdate.baseline, { ...blockedUpdate.changes, start })
        }
      />
      <Text variant="caption" color="textMuted">
        {t('appointments.conflict.sheetHint')}
      </Text>
    </Sheet>
  );

  return { applyUpdate, conflictSheet };
}
