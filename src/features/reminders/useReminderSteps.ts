import { useState } from 'react';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { saveReminderState, type Reminder } from './reminders.repository';

/** The current step is the selected reminder, else the first that is neither sent nor skipped. */
export function useReminderSteps(reminders: readonly Reminder[]) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const saveState = useWriteMutation(saveReminderState);

  const currentReminder =
    reminders.find(({ appointment }) => appointment.id === selectedId) ??
    reminders.find(({ appointment, isSent }) => !isSent && !skippedIds.includes(appointment.id));

  function selectReminder({ appointment }: Reminder): void {
    setSelectedId(appointment.id);
  }

  function skipReminder({ appointment }: Reminder): void {
    setSkippedIds([...skippedIds, appointment.id]);
    setSelectedId(null);
  }

  function setReminderSent({ appointment }: Reminder, isSent: boolean): void {
    saveState.mutate({ appointment, isSent });
    if (isSent) setSelectedId(null);
  }

  return { currentReminder, selectReminder, skipReminder, setReminderSent };
}
