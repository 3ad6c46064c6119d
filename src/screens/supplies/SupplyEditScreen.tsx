import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useBaseline } from '../../core/forms/useBaseline';
import { useZodForm } from '../../core/forms/useZodForm';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { RecordFormScreen } from '../../features/recordForms/RecordFormScreen';
import {
  createSupply,
  deleteSupply,
  updateSupply,
  type Supply,
  type SupplyInput,
} from '../../features/supplies/supplies.repository';
import { SupplyFields } from '../../features/supplies/SupplyFields';
import { createSupplyFormSchema, formatQuantityInput } from '../../features/supplies/supplyForms';
import { getSupplyTitle } from '../../features/supplies/supplyText';
import { useSupply } from '../../features/supplies/useSupplies';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { showToast } from '../../ui/overlays/toast';

function SupplyForm({ supply }: { supply: Supply | null }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useDevice().getLocaleSettings();
  const { control, handleSubmit, formState } = useZodForm(
    createSupplyFormSchema(decimalSeparator),
    {
      name: supply?.name ?? '',
      category: supply?.category ?? 'color',
      brand: supply?.brand ?? '',
      shade: supply?.shade ?? '',
      unit: supply?.unit ?? 'tube',
      quantity: supply ? formatQuantityInput(supply.quantity, decimalSeparator) : '',
      lowThreshold: formatQuantityInput(supply?.lowThreshold ?? 1, decimalSeparator),
      reorderQty: formatQuantityInput(supply?.reorderQty ?? 2, decimalSeparator),
    },
  );
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saveMutation = useWriteMutation(async (writer, input: SupplyInput) => {
    await (supply ? updateSupply(writer, supply, input) : createSupply(writer, input));
  });

  function closeForm(message: string): void {
    showToast(message);
    leaveForm();
  }

  return (
    <RecordFormScreen
      title={t(supply ? 'money.supplies.form.editTitle' : 'money.supplies.form.newTitle')}
      saveLabel={t('money.supplies.form.save')}
      isSaving={saveMutation.isPending || saveMutation.isSuccess}
      onSave={handleSubmit(input =>
        saveMutation.mutate(input, { onSuccess: () => closeForm(t('money.supplies.form.saved')) }),
      )}
      deletion={
        supply && {
          label: t('money.supplies.form.delete'),
          confirmationTitle: t('money.supplies.form.deleteTitle', { name: getSupplyTitle(supply) }),
          confirmationMessage: t('money.supplies.form.deleteMessage'),
          write: writer => deleteSupply(writer, supply.id),
          onDeleted: () => closeForm(t('money.supplies.form.deleted')),
        }
      }
    >
      <SupplyFields control={control} isNew={!supply} />
    </RecordFormScreen>
  );
}

export function SupplyEditScreen({ route }: ScreenProps<'SupplyEdit'>) {
  const supplyItemId = route.params?.supplyItemId;
  const supply = useBaseline(useSupply(supplyItemId));
  if (supplyItemId && !supply) return <RecordFallbackScreen isLoading={supply === undefined} />;
  return <SupplyForm supply={supply ?? null} />;
}
