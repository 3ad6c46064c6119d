import { MAX_TEXT_LENGTH } from '@foilio/domain/entities/fields';
import { calculateReorderQuantity, isLowStock } from '@foilio/domain/stock';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useStylist } from '../../core/session/useStylist';
import { GroupedSupplyList } from '../../features/supplies/GroupedSupplyList';
import { SelectableSupplyRow } from '../../features/supplies/SelectableSupplyRow';
import {
  receiveOrder,
  type OrderLine,
  type Supply,
} from '../../features/supplies/supplies.repository';
import { formatOrder, formatQuantity, getSupplyTitle } from '../../features/supplies/supplyText';
import { useSupplies } from '../../features/supplies/useSupplies';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { Row } from '../../ui/layout/Stacks';
import { askConfirmation } from '../../ui/overlays/confirmation';

export function ReorderListScreen({ navigation }: ScreenProps<'ReorderList'>) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { businessName } = useStylist();
  const lowSupplies = useSupplies()?.filter(isLowStock);
  // An item without an entry has its suggested quantity, and null leaves it out of the order.
  const [quantityById, setQuantityById] = useState<Record<string, number | null>>({});

  function getOrderQuantity(supply: Supply): number | null {
    const quantity = quantityById[supply.id];
    return quantity === undefined ? calculateReorderQuantity(supply) : quantity;
  }

  const orderLines = (lowSupplies ?? [])
    .map(supply => ({ supply, quantity: getOrderQuantity(supply) ?? 0 }))
    .filter(line => line.quantity > 0);

  const receiveMutation = useWriteMutation(receiveOrder);
  const shareMutation = useMutation({
    mutationFn: () =>
      sharing.shareText(
        `${t('money.reorder.shareHeading', { businessName })}\n\n${formatOrder(orderLines)}`,
      ),
  });

  async function offerExpense(receivedLines: OrderLine[]): Promise<void> {
    setQuantityById({});
    const shouldLogExpense = await askConfirmation({
      title: t('money.reorder.receivedTitle', { count: receivedLines.length }),
      message: t('money.reorder.receivedMessage'),
      confirmLabel: t('money.reorder.logExpense'),
      cancelLabel: t('common.notNow'),
    });
    if (!shouldLogExpense) return;
    const note = formatOrder(receivedLines).slice(0, MAX_TEXT_LENGTH);
    navigation.navigate('ExpenseEdit', { category: 'products', note });
  }

  function renderSupply(supply: Supply) {
    const suggestedQuantity = calculateReorderQuantity(supply);
    return (
      <SelectableSupplyRow
        name={getSupplyTitle(supply)}
        subtitle={t('money.reorder.itemDetail', {
          stock: formatQuantity(supply.quantity, supply.unit),
          suggestedQuantity,
        })}
        unit={supply.unit}
        quantity={getOrderQuantity(supply)}
        initialQuantity={suggestedQuantity}
        onChange={quantity => setQuantityById(previous => ({ ...previous, [supply.id]: quantity }))}
      />
    );
  }

  const header = <Header title={t('money.reorder.title')} />;
  if (!lowSupplies || lowSupplies.length === 0) {
    return (
      <Screen header={header}>
        {lowSupplies && (
          <EmptyState
            icon="cart-check"
            sideIcons={['flask-outline', 'bottle-tonic-outline']}
            title={t('money.reorder.emptyTitle')}
            message={t('money.reorder.emptyMessage')}
          />
        )}
      </Screen>
    );
  }

  const isOrderEmpty = orderLines.length === 0;
  return (
    <Screen
      header={header}
      footer={
        <Row align="stretch">
          <Button
            label={t('money.reorder.markReceived')}
            variant="secondary"
            isFlexible
            isDisabled={isOrderEmpty || receiveMutation.isPending}
            onPress={() =>
              receiveMutation.mutate(orderLines, { onSuccess: () => offerExpense(orderLines) })
            }
          />
          <Button
            label={t('money.reorder.share')}
            icon="export-variant"
            isFlexible
            isDisabled={isOrderEmpty || shareMutation.isPending}
            onPress={shareMutation.mutate}
          />
        </Row>
      }
      isScrollable={false}
    >
      <GroupedSupplyList
        items={lowSupplies}
        getKey={supply => supply.id}
        renderItem={renderSupply}
        header={<Banner tone="accent" icon="cart-outline" message={t('money.reorder.note')} />}
      />
    </Screen>
  );
}
