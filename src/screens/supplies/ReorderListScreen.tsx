import { MAX_TEXT_LENGTH } from '@foilio/domain/entities/fields';
import { calculateReorderQuantity, isLowStock } from '@foilio/domain/stock';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useLocalValue } from '../../core/query/useLocalQuery';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useSession } from '../../core/session/useSession';
import { useStylist } from '../../core/session/useStylist';
import { GroupedSupplyList } from '../../features/supplies/GroupedSupplyList';
import {
  getOrderQuantity,
  listOrderLines,
  receiveOrder,
  saveSharedOrder,
  SHARED_ORDER_KEY,
  type OrderLine,
  type OrderQuantities,
} from '../../features/supplies/order.repository';
import { SelectableSupplyRow } from '../../features/supplies/SelectableSupplyRow';
import type { Supply } from '../../features/supplies/supplies.repository';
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
  const session = useSession();
  const { sharing } = useDevice();
  const { businessName } = useStylist();
  const lowSupplies = useSupplies()?.filter(isLowStock);
  const sharedQuantities = useLocalValue<OrderQuantities>(SHARED_ORDER_KEY);
  const [editedQuantities, setEditedQuantities] = useState<OrderQuantities>({});
  const quantities = { ...sharedQuantities, ...editedQuantities };
  const orderLines = listOrderLines(quantities, lowSupplies ?? []);

  const receiveMutation = useWriteMutation(receiveOrder);
  const shareMutation = useMutation({
    async mutationFn() {
      await session.write(writer => saveSharedOrder(writer, quantities, lowSupplies ?? []));
      const heading = t('money.reorder.shareHeading', { businessName });
      await sharing.shareText(`${heading}\n\n${formatOrder(orderLines)}`);
    },
  });

  async function offerExpense(receivedLines: OrderLine[]): Promise<void> {
    setEditedQuantities({});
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
        quantity={getOrderQuantity(quantities, supply)}
        initialQuantity={suggestedQuantity}
        onChange={quantity =>
          setEditedQuantities(previous => ({ ...previous, [supply.id]: quantity }))
        }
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
