import { toInstant } from '@foilio/domain/time/instant';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { useBaseline } from '../../core/forms/useBaseline';
import { useZodForm } from '../../core/forms/useZodForm';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useToday } from '../../core/session/useNow';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import { useClientSummary } from '../../features/clients/useClientSummary';
import { dismissFinishedTimers } from '../../features/formulas/processingTimers';
import { AmountField } from '../../features/money/AmountField';
import { DeleteVisitButton } from '../../features/visits/DeleteVisitButton';
import { VisitClientField } from '../../features/visits/VisitClientField';
import {
  readVisitDraft,
  VISIT_DRAFT_TABLES,
  type VisitDraft,
  type VisitFields,
} from '../../features/visits/visitDraft';
import { createVisitFormSchema, toVisitFormValues } from '../../features/visits/visitForm';
import { VisitFormulaField } from '../../features/visits/VisitFormulaField';
import { VisitPaymentFields, VisitTotal } from '../../features/visits/VisitPaymentFields';
import { VisitPhotosField } from '../../features/visits/VisitPhotosField';
import { saveVisit } from '../../features/visits/visits.repository';
import { VisitServiceFields } from '../../features/visits/VisitServiceFields';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { Header } from '../../ui/layout/Header';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Screen } from '../../ui/layout/Screen';
import { Row } from '../../ui/layout/Stacks';
import { askConfirmation } from '../../ui/overlays/confirmation';
import { showToast } from '../../ui/overlays/toast';

function getTitleKey({ visit, appointment }: VisitDraft) {
  if (visit) return 'clients.visits.form.editTitle';
  return appointment ? 'clients.visits.form.checkOutTitle' : 'clients.visits.form.newTitle';
}

interface VisitLogFormProps extends Pick<ScreenProps<'VisitLog'>, 'navigation'> {
  draft: VisitDraft;
}

function VisitLogForm({ draft, navigation }: VisitLogFormProps) {
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  const { formatPrice } = useFormatters();
  const device = useDevice();
  const { decimalSeparator } = device.getLocaleSettings();
  const settings = { timeZone, decimalSeparator, today: useToday() };
  const form = useZodForm(
    createVisitFormSchema(draft.fields.date, settings),
    toVisitFormValues(draft, settings),
  );
  const { control, formState } = form;
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saving = useWriteMutation(async (writer, fields: VisitFields) => {
    await saveVisit(writer, draft, fields, timeZone);
    await dismissFinishedTimers(writer, fields.clientId, toInstant(device.clock.getNowMs()));
  });
  const { visit, appointment } = draft;
  const client = useClientSummary(appointment?.clientId);

  async function finishSaving({ priceChargedCents, tipCents }: VisitFields): Promise<void> {
    Keyboard.dismiss();
    if (!appointment || !client) {
      showToast(t('clients.visits.form.saved'));
      leaveForm();
      return;
    }
    const shouldRebook = await askConfirmation({
      title: t('clients.visits.checkedOutTitle', { name: client.name }),
      message: t('clients.visits.checkedOutMessage', {
        amount: formatPrice(priceChargedCents + tipCents),
      }),
      confirmLabel: t('clients.card.rebook'),
      cancelLabel: t('common.notNow'),
    });
    const openRebook = () =>
      navigation.replace('AppointmentEdit', {
        clientId: client.id,
        isRebook: true,
        sourceAppointmentId: appointment.id,
      });
    leaveForm(shouldRebook ? openRebook : undefined);
  }

  const submitForm = form.handleSubmit(fields =>
    saving.mutate(fields, { onSuccess: () => finishSaving(fields) }),
  );

  return (
    <Screen
      header={
        <Header
          title={t(getTitleKey(draft))}
          backIcon="close"
          action={visit && <DeleteVisitButton visit={visit} onDeleted={leaveForm} />}
        />
      }
      footer={
        <Row gap="md">
          <VisitTotal form={form} decimalSeparator={decimalSeparator} />
          <Button
            label={t('clients.visits.form.save')}
            isFlexible
            isDisabled={formState.isSubmitting || saving.isPending || saving.isSuccess}
            onPress={submitForm}
          />
        </Row>
      }
    >
      <VisitClientField form={form} appointment={appointment} />
      <VisitServiceFields form={form} decimalSeparator={decimalSeparator} />
      <VisitPaymentFields form={form} decimalSeparator={decimalSeparator} />
      <VisitFormulaField form={form} visit={visit} />
      <AmountField
        control={control}
        name="productCostCents"
        label={t('clients.visits.form.productCost')}
        hint={t('clients.visits.form.productCostHint')}
      />
      <VisitPhotosField form={form} savedPostIds={draft.fields.postIds} />
    </Screen>
  );
}

export function VisitLogScreen({ navigation, route }: ScreenProps<'VisitLog'>) {
  const { clock } = useDevice();
  const [openedAt] = useState(() => toInstant(clock.getNowMs()));
  const draft = useBaseline(
    useLocalQuery({
      queryKey: ['visitDraft', route.params, openedAt],
      tables: VISIT_DRAFT_TABLES,
      read: database => readVisitDraft(database, route.params ?? {}, openedAt),
    }),
  );
  if (!draft) return <RecordFallbackScreen isLoading={draft === undefined} />;
  return <VisitLogForm draft={draft} navigation={navigation} />;
}
