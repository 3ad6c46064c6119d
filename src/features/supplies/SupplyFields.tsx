import { SUPPLY_CATEGORIES } from '@foilio/domain/entities/supplies';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/components/Card';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { Text } from '../../ui/components/Text';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormTextField } from '../../ui/forms/FormTextField';
import { Column, Row } from '../../ui/layout/Stacks';
import type { SupplyFormOutput, SupplyFormValues } from './supplyForms';
import { COMMON_UNITS, formatUnit } from './supplyText';

interface SupplyFieldsProps {
  control: Control<SupplyFormValues, unknown, SupplyFormOutput>;
  isNew: boolean;
}

export function SupplyFields({ control, isNew }: SupplyFieldsProps) {
  const { t } = useTranslation();
  const { field: unitField } = useController({ control, name: 'unit' });

  const renderQuantityField = (name: 'quantity' | 'lowThreshold' | 'reorderQty') => (
    <FormTextField
      control={control}
      name={name}
      label={t(`money.supplies.form.${name}`)}
      placeholder="0"
      inputMode="decimal"
      returnKeyType={name === 'reorderQty' ? 'done' : 'next'}
      selectTextOnFocus
      isFlexible
    />
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('money.supplies.form.name')}
        placeholder={t('money.supplies.form.namePlaceholder')}
        autoFocus={isNew}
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
      <Column gap="xs">
        <Row align="flex-start">
          {renderQuantityField('quantity')}
          <FormTextField
            control={control}
            name="unit"
            label={t('money.supplies.form.unit')}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            selectTextOnFocus
            isFlexible
          />
        </Row>
        <ChipRow isScrollable>
          {COMMON_UNITS.map(unit => (
            <Chip
              key={unit}
              label={formatUnit(unit, 1)}
              isSelected={unit === unitField.value}
              onPress={() => unitField.onChange(unit)}
            />
          ))}
        </ChipRow>
      </Column>
      <Card>
        <Row align="flex-start">
          {renderQuantityField('lowThreshold')}
          {renderQuantityField('reorderQty')}
        </Row>
        <Text variant="caption" color="textMuted">
          {t('money.supplies.form.stockHint')}
        </Text>
      </Card>
    </>
  );
}
