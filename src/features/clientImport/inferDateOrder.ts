import { forEachItem } from '../../core/async/forEachBatch';
import type { ClientTable } from './clientImport.types';
import { createBirthdayReader } from './rowValues';
import { detectDateOrder, type DateOrder } from './values/parseBirthday';

export interface AmbiguousDate {
  rowNumber: number;
  value: string;
}

/**
 * A birthday such as 25/03 settles the order of the whole table. Without one, or with birthdays
 * in both orders, it returns the first birthday that can be read both ways.
 */
export async function inferDateOrder(table: ClientTable): Promise<DateOrder | AmbiguousDate> {
  const readBirthday = createBirthdayReader(table);
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | undefined;
  await forEachItem(table.rows, row => {
    const value = readBirthday(row);
    const order = detectDateOrder(value);
    if (order === 'ambiguous') ambiguousDate ??= { rowNumber: row.rowNumber, value };
    else if (order) provenOrders.add(order);
  });
  const [provenOrder = 'monthFirst'] = provenOrders;
  return ambiguousDate && provenOrders.size !== 1 ? ambiguousDate : provenOrder;
}
