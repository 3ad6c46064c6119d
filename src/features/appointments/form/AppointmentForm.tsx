import type { Service } from '@foilio/domain/entities/scheduling';
import { addMinutes } from '@foilio/domain/time/instant';
import type { LocalDateTime } from '@foilio/domain/time/timeZone';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../../core/forms/useZodForm';
import { useWriteMutation } from '../../../core/query/useWriteMutation';
import { useFormatters, useStylist } from '../../../core/session/useStylist';
import { Button } from '../../../ui/components/Button';
import { Text } from '../../../ui/components/Text';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { useDiscardGuard } from '../../../ui/forms/useDiscardGuard';
import { Header } from '../../../ui/layout/Header';
import { Screen } from '../../../ui/layout/Screen';
import { showToast } from '../../../ui/overlays/toast';
import { TimingFields } from '../../services/TimingFields';
import { getClientName } from '../getClientName';
import type { SaveResult } from '../saveAppointment';
import { appointmentFormSchema, type AppointmentFormValues } from './appointmentFormSchema';
import { resolveStart } from './checkSchedule';
import { ClientFields } from './ClientFields';
import type { AppointmentDraft } from './loadAppointmentDraft';
import { RebookField } from './RebookField';
import { RepeatFields } from './RepeatFields';
import { saveDraft } from './saveDraft';
import { ServiceField } from './ServiceField';
import { StartFields } from './StartFields';
import { useScheduleCheck } from './useScheduleCheck';

interface AppointmentFormProps {
  draft: AppointmentDraft;
  services: readonly Service[];
}

export function AppointmentForm({ draft, services }: AppointmentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useStylist();
  const { formatTime, formatDateTime } = useFormatters();
  const form = useZodForm(appointmentFormSchema, draft.values);
  const { control, setValue } = form;
  const [date, time, timing, recurrence, serviceId] = useWatch({
    control,
    name: ['date', 'time', 'timing', 'recurrence', 'serviceId'],
  });
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const save = useWriteMutation(saveDraft);

  const start = resolveStart(draft, { date, time }, timeZone);
  const { check: latestCheck, isCurrent } = useScheduleCheck(draft, start, { timing, recurrence });
  // Once saved, the appointment would conflict with its own form while the form slides away.
  const isSaved = save.data?.outcome === 'saved';
  const check = isSaved ? null : latestCheck;
  const repeatStarts = check?.repeatPlan?.starts ?? [];
  const isUnavailable = start === null || Boolean(check?.conflict);
  const isPlanningRepeats = recurrence !== null && !isCurrent;

  function setStart(local: LocalDateTime): void {
    setValue('date', local.date, { shouldDirty: true });
    setValue('time', local.time, { shouldDirty: true });
  }

  function finishSave(result: SaveResult): void {
    if (result.outcome === 'conflict') {
      const name = getClientName(result.conflict);
      const dateTime = formatDateTime(result.conflict.start);
      showToast(t('appointments.conflict.notSaved', { name, dateTime }), 'error');
    } else if (draft.mode === 'edit') {
      leaveForm();
    } else {
      showToast(t('appointments.booked', { count: repeatStarts.length + 1 }));
      const params = { appointmentId: result.appointment.id };
      leaveForm(() => navigation.dispatch(StackActions.replace('AppointmentDetail', params)));
    }
  }

  function submitValues(values: AppointmentFormValues): void {
    if (start) save.mutate({ draft, values, start, repeatStarts }, { onSuccess: finishSave });
  }

  const submitForm = form.handleSubmit(submitValues, errors => {
    // The client field is not an input that can take focus, and it may be scrolled out of view.
    if (errors.clientId) showToast(t('appointments.form.clientRequiredToast'), 'error');
  });

  return (
    <Screen
      header={<Header title={t(`appointments.form.titles.${draft.mode}`)} backIcon="close" />}
      footer={
        <>
          {isUnavailable && (
            <Text variant="caption" color="textMuted" isCentered>
              {t('appointments.form.chooseOpenTime')}
            </Text>
          )}
          <Button
            label={t('appointments.form.save')}
            isDisabled={isUnavailable || isPlanningRepeats || save.isPending || isSaved}
            onPress={submitForm}
          />
        </>
      }
    >
      <ClientFields form={form} draft={draft} />
      <ServiceField form={form} services={services} />
      {draft.mode === 'rebook' && (
        <RebookField
          options={draft.rebookOptions}
          date={date}
          onChange={rebookDate => setStart({ date: rebookDate, time })}
        />
      )}
      <StartFields local={{ date, time }} start={start} check={check} onChange={setStart} />
      <TimingFields
        timing={timing}
        durationDetail={
          start
            ? t('appointments.form.endsAt', {
                time: formatTime(addMinutes(start, timing.durationMin)),
              })
            : undefined
        }
        onChange={value => setValue('timing', value, { shouldDirty: true })}
      />
      {(draft.mode === 'create' || draft.mode === 'rebook') && (
        <RepeatFields
          firstDate={date}
          serviceIntervalWeeks={
            services.find(({ id }) => id === serviceId)?.rebookIntervalWeeks ?? null
          }
          recurrence={recurrence}
          skipped={check?.repeatPlan?.skipped ?? []}
          onChange={value => setValue('recurrence', value, { shouldDirty: true })}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('appointments.form.note')}
        placeholder={t('appointments.form.notePlaceholder')}
        multiline
      />
    </Screen>
  );
}
