import { openOfflineSession } from '../../../../test/support/testSession';
import { readLocalValue } from '../../../core/database/localValues';
import {
  listOrderLines,
  receiveOrder,
  saveSharedOrder,
  SHARED_ORDER_KEY,
} from '../order.repository';
import { createSupply, findSupply, listSupplies, stepStock } from '../supplies.repository';

const LOW_STOCK = { category: 'color', unit: 'tube', quantity: 1.5, lowThreshold: 4 };

let session, color, gloss;
beforeEach(async () => {
  session = await openOfflineSession();
  for (const name of ['Color', 'Gloss']) {
    await session.write(writer => createSupply(writer, { ...LOW_STOCK, name }));
  }
  [color, gloss] = await listSupplies(session.database);
});
afterEach(() => session.close());

function shareOrder(quantities) {
  return session.write(writer => saveSharedOrder(writer, quantities, [color, gloss]));
}

function receiveColor(quantity) {
  return session.write(writer => receiveOrder(writer, [{ supply: color, quantity }]));
}

async function listOrderedQuantities() {
  const quantities = await readLocalValue(session.database, SHARED_ORDER_KEY);
  return listOrderLines(quantities, await listSupplies(session.database)).map(
    line => line.quantity,
  );
}

test('a received order adds to the stock', async () => {
  await receiveColor(6);
  expect((await findSupply(session.database, color.id)).quantity).toBe(7.5);
});

test('a shared order keeps an edited quantity and omits an unselected item', async () => {
  await shareOrder({ [color.id]: 12, [gloss.id]: null });
  expect(await listOrderedQuantities()).toEqual([12]);
});

test('a shared order keeps its suggested quantities when more stock is used', async () => {
  await shareOrder({});
  await session.write(writer => stepStock(writer, color.id, -1));
  expect(await listOrderedQuantities()).toEqual([6.5, 6.5]);
});

test('a partial delivery keeps only the outstanding line of the shared order', async () => {
  await shareOrder({ [color.id]: 12, [gloss.id]: 9 });
  await receiveColor(12);
  expect(await readLocalValue(session.database, SHARED_ORDER_KEY)).toEqual({ [gloss.id]: 9 });
});

test('an item that was omitted from an order is suggested again after the delivery', async () => {
  await shareOrder({ [gloss.id]: null });
  await receiveColor(6.5);
  const quantities = await readLocalValue(session.database, SHARED_ORDER_KEY);
  expect(listOrderLines(quantities, [gloss])).toEqual([{ supply: gloss, quantity: 6.5 }]);
});
