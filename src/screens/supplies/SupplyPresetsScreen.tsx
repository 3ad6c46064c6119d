import { normalizeForSearch } from '@foilio/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBaseline } from '../../core/forms/useBaseline';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { GroupedSupplyList } from '../../features/supplies/GroupedSupplyList';
import { SelectableSupplyRow } from '../../features/supplies/SelectableSupplyRow';
import { createSupply } from '../../features/supplies/supplies.repository';
import { SUPPLY_PRESETS, type SupplyPreset } from '../../features/supplies/supplyPresets';
import { formatQuantity } from '../../features/supplies/supplyText';
import { useSupplies } from '../../features/supplies/useSupplies';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { showToast } from '../../ui/overlays/toast';

export function SupplyPresetsScreen() {
  const { t } = useTranslation();
  const supplies = useBaseline(useSupplies());
  const existingNames = new Set(supplies?.map(supply => normalizeForSearch(supply.name)));
  const [quantityByName, setQuantityByName] = useState<Record<string, number | null>>({});
  const selectedInputs = SUPPLY_PRESETS.flatMap(preset => {
    const quantity = quantityByName[preset.name] ?? null;
    return quantity === null ? [] : [{ ...preset, quantity }];
  });
  const count = selectedInputs.length;
  const leaveForm = useDiscardGuard(count > 0);
  const addMutation = useWriteMutation(async writer => {
    for (const input of selectedInputs) await createSupply(writer, input);
  });

  function closeForm(): void {
    showToast(t('money.supplies.presets.added', { count }));
    leaveForm();
  }

  function renderPreset({ name, unit, lowThreshold }: SupplyPreset) {
    const isAdded = existingNames.has(normalizeForSearch(name));
    return (
      <SelectableSupplyRow
        name={name}
        subtitle={
          isAdded
            ? t('money.supplies.presets.alreadyAdded')
            : t('money.supplies.presets.lowAt', { threshold: formatQuantity(lowThreshold, unit) })
        }
        unit={unit}
        quantity={quantityByName[name] ?? null}
        initialQuantity={lowThreshold + 1}
        isDisabled={isAdded}
        onChange={quantity => setQuantityByName(previous => ({ ...previous, [name]: quantity }))}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('money.supplies.presets.title')} backIcon="close" />}
      footer={
        <Button
          label={
            count > 0
              ? t('money.supplies.presets.add', { count })
              : t('money.supplies.presets.choose')
          }
          isDisabled={count === 0 || addMutation.isPending || addMutation.isSuccess}
          onPress={() => addMutation.mutate(undefined, { onSuccess: closeForm })}
        />
      }
      isScrollable={false}
    >
      {supplies && (
        <GroupedSupplyList
          items={SUPPLY_PRESETS}
          getKey={preset => preset.name}
          renderItem={renderPreset}
          header={
            <Banner
              tone="accent"
              icon="playlist-check"
              message={t('money.supplies.presets.note')}
            />
          }
        />
      )}
    </Screen>
  );
}
