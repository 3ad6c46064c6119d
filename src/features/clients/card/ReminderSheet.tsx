import { pinnedReminderSchema, type PinnedReminder } from '@foilio/domain/entities/clientBook';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useZodForm } from '../../../core/forms/useZodForm';
import { useWriteMutation } from '../../../core/query/useWriteMutation';
import { Button } from '../../../ui/components/Button';
import { TextButton } from '../../../ui/components/TextButton';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { Sheet } from '../../../ui/overlays/Sheet';

const formSchema = z.object({ text: z.string().trim().pipe(pinnedReminderSchema.shape.text) });

interface ReminderSheetProps {
  clientId: string;
  /** Null pins a new reminder. */
  reminder: PinnedReminder | null;
  isVisible: boolean;
  onClose: () => void;
}

/** Closing it keeps the typed text until the sheet is given another `key`. */
export function ReminderSheet({ clientId, reminder, isVisible, onClose }: ReminderSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, formState } = useZodForm(formSchema, {
    text: reminder?.text ?? '',
  });
  const saving = useWriteMutation((writer, text: string) =>
    reminder
      ? writer.update('pinnedReminder', reminder.id, { text }, reminder)
      : writer.create('pinnedReminder', { clientId, text }),
  );
  const deletion = useWriteMutation((writer, id: string) => writer.delete('pinnedReminder', id));

  const submitForm = handleSubmit(({ text }) =>
    saving.mutate(text, {
      onSuccess() {
        reset({ text: reminder ? text : '' });
        onClose();
      },
    }),
  );

  return (
    <Sheet
      title={t(reminder ? 'clients.reminders.editTitle' : 'clients.reminders.add')}
      isVisible={isVisible}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('clients.reminders.text')}
        placeholder={t('clients.reminders.placeholder')}
        // The sheet covers the toast that reports a failed write.
        error={saving.isError || deletion.isError ? t('common.errors.generic') : undefined}
        autoFocus={!reminder}
        multiline
      />
      <Button
        label={t('clients.reminders.save')}
        isDisabled={formState.isSubmitting || saving.isPending || !isVisible}
        onPress={submitForm}
      />
      {reminder && (
        <TextButton
          label={t('clients.reminders.unpin')}
          color="danger"
          onPress={() => deletion.mutate(reminder.id, { onSuccess: onClose })}
        />
      )}
    </Sheet>
  );
}
