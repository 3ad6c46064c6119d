import type { EntityInput } from '@foilio/domain/entities/entities';
import { shortTextSchema } from '@foilio/domain/entities/fields';
import type { TimeOff } from '@foilio/domain/entities/scheduling';
import {
  createAllDaySpan,
  resolveTimeOffSpan,
  toTimeOffSpan,
  type TimeOffSpan,
} from '@foilio/domain/scheduling/timeOffSpan';
import type { LocalDate } from '@foilio/domain/time/localDate';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useZodForm } from '../../core/forms/useZodForm';
import { useBaseline } from '../../core/forms/useBaseline';
import { useRecord } from '../../core/query/useLocalQuery';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { AffectedAppointments } from '../../features/hours/AffectedAppointments';
import { saveTimeOff } from '../../features/hours/hours.repository';
import { TimeOffSpanFields } from '../../features/hours/TimeOffSpanFields';
import { RecordFormScreen } from '../../features/recordForms/RecordFormScreen';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { FormTextField } from '../../ui/forms/FormTextField';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { showToast } from '../../ui/overlays/toast';

const formSchema = z.object({ title: shortTextSchema.trim(), span: z.custom<TimeOffSpan>() });

function TimeOffForm({ baseline, date }: { baseline: TimeOff | null; date: LocalDate }) {
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  const { control, handleSubmit, formState } = useZodForm(formSchema, {
    title: baseline?.title ?? '',
    span: baseline ? toTimeOffSpan(baseline, timeZone) : createAllDaySpan(date),
  });
  const { field: spanField } = useController({ control, name: 'span' });
  const { range, error } = resolveTimeOffSpan(spanField.value, timeZone);
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saveMutation = useWriteMutation((writer, input: EntityInput<'timeOff'>) =>
    saveTimeOff(writer, input, baseline),
  );

  const submitForm = handleSubmit(({ title }) => {
    if (range) saveMutation.mutate({ title, ...range }, { onSuccess: () => leaveForm() });
    else showToast(t(`today.timeOff.errors.${error}`), 'error');
  });

  return (
    <RecordFormScreen
      title={t(baseline ? 'today.timeOff.editTitle' : 'today.timeOff.newTitle')}
      saveLabel={t('today.timeOff.save')}
      isSaving={saveMutation.isPending || saveMutation.isSuccess}
      onSave={submitForm}
      deletion={
        baseline && {
          label: t('today.timeOff.delete'),
          confirmationTitle: baseline.title
            ? t('today.timeOff.deleteNamedTitle', { title: baseline.title })
            : t('today.timeOff.deleteTitle'),
          confirmationMessage: t('today.timeOff.deleteMessage'),
          write: writer => writer.delete('timeOff', baseline.id),
          onDeleted: leaveForm,
        }
      }
    >
      <TimeOffSpanFields span={spanField.value} error={error} onChange={spanField.onChange} />
      <FormTextField
        control={control}
        name="title"
        label={t('today.timeOff.reason')}
        placeholder={t('today.timeOff.reasonPlaceholder')}
        hint={t('today.timeOff.reasonHint')}
        returnKeyType="done"
      />
      {range && <AffectedAppointments range={range} />}
    </RecordFormScreen>
  );
}

export function TimeOffEditScreen({ route }: ScreenProps<'TimeOffEdit'>) {
  const { timeOffId, date } = route.params ?? {};
  const today = useToday();
  const baseline = useBaseline(useRecord('timeOff', timeOffId));
  if (timeOffId && !baseline) return <RecordFallbackScreen isLoading={baseline === undefined} />;
  return <TimeOffForm baseline={baseline ?? null} date={date ?? today} />;
}
