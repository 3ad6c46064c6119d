import { calculateReorderQuantity } from '@foilio/domain/stock';
import { readLocalValue } from '../../core/database/localValues';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { stepStock, type Supply } from './supplies.repository';

/** A local value with the `OrderQuantities` that were last shared, until the order arrives. */
export const SHARED_ORDER_KEY = 'sharedOrder';

/** By supply id. An item without an entry has its suggested quantity, and null leaves it out. */
export type OrderQuantities = Record<string, number | null>;

export interface OrderLine {
  supply: Supply;
  quantity: number;
}

export function getOrderQuantity(quantities: OrderQuantities, supply: Supply): number | null {
  const quantity = quantities[supply.id];
  return quantity === undefined ? calculateReorderQuantity(supply) : quantity;
}

export function listOrderLines(quantities: OrderQuantities, lowSupplies: Supply[]): OrderLine[] {
  return lowSupplies
    .map(supply => ({ supply, quantity: getOrderQuantity(quantities, supply) ?? 0 }))
    .filter(line => line.quantity > 0);
}

/** Stores suggested quantities too, because a suggestion grows as the stock is used. */
export function saveSharedOrder(
  writer: RecordWriter,
  quantities: OrderQuantities,
  lowSupplies: Supply[],
): Promise<void> {
  const entries = lowSupplies.map(supply => [supply.id, getOrderQuantity(quantities, supply)]);
  return writer.setLocalValue(SHARED_ORDER_KEY, Object.fromEntries(entries));
}

/** Adds the stock. Of the shared order, only the lines that are still to arrive remain. */
export async function receiveOrder(writer: RecordWriter, lines: OrderLine[]): Promise<void> {
  for (const { supply, quantity } of lines) await stepStock(writer, supply.id, quantity);

  const receivedIds = new Set(lines.map(({ supply }) => supply.id));
  const sharedOrder = (await readLocalValue<OrderQuantities>(writer, SHARED_ORDER_KEY)) ?? {};
  const outstandingEntries = Object.entries(sharedOrder).filter(
    ([supplyId, quantity]) => quantity && !receivedIds.has(supplyId),
  );
  await writer.setLocalValue(SHARED_ORDER_KEY, Object.fromEntries(outstandingEntries));
}
