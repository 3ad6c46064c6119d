import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDevice } from '../../core/device/DeviceServices';
import { useZodForm } from '../../core/forms/useZodForm';
import { Button } from '../../ui/components/Button';
import { FormTextField } from '../../ui/forms/FormTextField';
import { Sheet } from '../../ui/overlays/Sheet';
import { createQuantityInputSchema, formatQuantityInput } from './supplyForms';
import { formatUnit } from './supplyText';

export interface QuantityPrompt {
  name: string;
  unit: string;
  quantity: number;
  onSet: (quantity: number) => void;
}

/** Opens when it mounts. */
export function QuantitySheet({
  name,
  unit,
  quantity,
  onSet,
  onClose,
}: QuantityPrompt & { onClose: () => void }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useDevice().getLocaleSettings();
  const { control, handleSubmit } = useZodForm(
    z.object({ quantity: createQuantityInputSchema(decimalSeparator) }),
    { quantity: formatQuantityInput(quantity, decimalSeparator) },
  );
  const submitQuantity = handleSubmit(values => {
    onSet(values.quantity);
    onClose();
  });

  return (
    <Sheet title={name} isVisible onClose={onClose}>
      <FormTextField
        control={control}
        name="quantity"
        label={t('money.supplies.form.quantity')}
        hint={t('money.supplies.quantityHint')}
        suffix={formatUnit(unit, 2)}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submitQuantity()}
      />
      <Button label={t('money.supplies.setQuantity')} onPress={submitQuantity} />
    </Sheet>
  );
}
