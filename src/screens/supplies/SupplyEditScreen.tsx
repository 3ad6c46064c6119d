import { SUPPLY_CATEGORIES } from '@foilio/domain/entities/supplies';
import { Controller } from 'react-hook-form';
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
import { createSupplyFormSchema, formatQuantityInput } from '../../features/supplies/supplyForms';
import { COMMON_UNITS, formatUnit, getSupplyTitle } from '../../features/supplies/supplyText';
import { useSupply } from '../../features/supplies/useSupplies';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Card } from '../../ui/components/Card';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { Text } from '../../ui/components/Text';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormTextField } from '../../ui/forms/FormTextField';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Column, Row } from '../../ui/layout/Stacks';
import { showToast } from '../../ui/overlays/toast';

const STOCK_FIELDS = ['quantity', 'lowThreshold', 'reorderQty'] as const;

function SupplyForm({ supply }: { supply: Supply | null }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useDevice().getLocaleSettings();
  const { control, handleSubmit, formState, setValue, watch } = useZodForm(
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
      <FormTextField
        control={control}
        name="name"
        label={t('money.supplies.form.name')}
        placeholder={t('money.supplies.form.namePlaceholder')}
        autoFocus={!supply}
        autoCorrect={false}
        returnKeyType="next"
      />
      <Row align="flex-start">
        <FormTextField
          control={control}
          name="brand"
          label={t('money.supplies.form.brand')}
          placeholder={t('money.supplies.form.optional')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          isFlexible
        />
        <FormTextField
          control={control}
          name="shade"
          label={t('money.supplies.form.shade')}
          placeholder={t('money.supplies.form.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          isFlexible
        />
      </Row>
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <ChoiceField
            label={t('money.supplies.form.category')}
            options={SUPPLY_CATEGORIES.map(value => ({
              value,
              label: t(`money.supplies.categories.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Card>
        <Row align="flex-start" gap="xs">
          {STOCK_FIELDS.map(name => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(`money.supplies.form.${name}`)}
              placeholder="0"
              inputMode="decimal"
              returnKeyType="next"
              selectTextOnFocus
              isFlexible
            />
          ))}
        </Row>
        <Text variant="caption" color="textMuted">
          {t('money.supplies.form.stockHint')}
        </Text>
      </Card>
      <Column gap="xs">
        <FormTextField
          control={control}
          name="unit"
          label={t('money.supplies.form.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
        <ChipRow isScrollable>
          {COMMON_UNITS.map(unit => (
            <Chip
              key={unit}
              label={formatUnit(unit, 1)}
              isSelected={unit === watch('unit')}
              onPress={() => setValue('unit', unit, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipRow>
      </Column>
    </RecordFormScreen>
  );
}

export function SupplyEditScreen({ route }: ScreenProps<'SupplyEdit'>) {
  const supplyItemId = route.params?.supplyItemId;
  const supply = useBaseline(useSupply(supplyItemId));
  if (supplyItemId && !supply) return <RecordFallbackScreen isLoading={supply === undefined} />;
  return <SupplyForm supply={supply ?? null} />;
}
