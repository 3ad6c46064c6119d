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
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { DeleteButton } from '../../ui/components/DeleteButton';
import { FormTextField } from '../../ui/forms/FormTextField';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { Header } from '../../ui/layout/Header';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Screen } from '../../ui/layout/Screen';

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
  const deleteMutation = useWriteMutation((writer, id: string) => writer.delete('timeOff', id));

  const submitForm = handleSubmit(({ title }) => {
    if (range) saveMutation.mutate({ title, ...range }, { onSuccess: () => leaveForm() });
  });

  return (
    <Screen
      header={
        <Header
          title={t(baseline ? 'today.timeOff.editTitle' : 'today.timeOff.newTitle')}
          backIcon="close"
          action={
            baseline && (
              <DeleteButton
                label={t('today.timeOff.delete')}
                title={
                  baseline.title
                    ? t('today.timeOff.deleteNamedTitle', { title: baseline.title })
                    : t('today.timeOff.deleteTitle')
                }
                message={t('today.timeOff.deleteMessage')}
                onConfirm={() =>
                  deleteMutation.mutate(baseline.id, { onSuccess: () => leaveForm() })
                }
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('today.timeOff.save')}
          isDisabled={!range}
          isLoading={saveMutation.isPending}
          onPress={submitForm}
        />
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
    </Screen>
  );
}

export function TimeOffEditScreen({ route }: ScreenProps<'TimeOffEdit'>) {
  const { timeOffId, date } = route.params ?? {};
  const today = useToday();
  const baseline = useBaseline(useRecord('timeOff', timeOffId));
  if (timeOffId && !baseline) return <RecordFallbackScreen isLoading={baseline === undefined} />;
  return <TimeOffForm baseline={baseline ?? null} date={date ?? today} />;
}
