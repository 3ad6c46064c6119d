import type { EntityInput } from '@foilio/domain/entities/entities';
import type { SupplyAdjustment, SupplyItem } from '@foilio/domain/entities/supplies';
import { isLowStock } from '@foilio/domain/stock';
import { normalizeForSearch } from '@foilio/domain/text';
import { toInstant } from '@foilio/domain/time/instant';
import type { SqlExecutor } from '../../core/database/Database';
import { RecordNotFoundError } from '../../core/database/readRecords';
import type { RecordWriter } from '../../core/sync/RecordWriter';

export const SUPPLY_TABLES = ['supplyItem', 'supplyAdjustment'] as const;

const QUANTITY_COLUMN = 'coalesce(thousandths, 0) / 1000.0 AS quantity';
const STOCK_SOURCE = 'supplyItem LEFT JOIN supplyStock ON supplyItemId = id';

export type Supply = SupplyItem & { quantity: number };
export type SupplyInput = EntityInput<'supplyItem'> & { quantity: number };

/** Pads numbers, so that shade 9N sorts before 10N. */
function getSortKey({ name, shade }: Supply): string {
  return normalizeForSearch(`${name} ${shade ?? ''}`).replace(/\d+/g, digits =>
    digits.padStart(6, '0'),
  );
}

/** In order of name and shade. */
export async function listSupplies(database: SqlExecutor): Promise<Supply[]> {
  const supplies = await database.query<Supply>(
    `SELECT supplyItem.*, ${QUANTITY_COLUMN} FROM ${STOCK_SOURCE}`,
  );
  return supplies
    .map(supply => ({ supply, key: `${getSortKey(supply)} ${supply.id}` }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({ supply }) => supply);
}

export async function findSupply(database: SqlExecutor, id: string): Promise<Supply | null> {
  const [supply] = await database.query<Supply>(
    `SELECT supplyItem.*, ${QUANTITY_COLUMN} FROM ${STOCK_SOURCE} WHERE id = ?`,
    [id],
  );
  return supply ?? null;
}

export async function countLowSupplies(database: SqlExecutor): Promise<number> {
  const levels = await database.query<Pick<Supply, 'quantity' | 'lowThreshold'>>(
    `SELECT lowThreshold, ${QUANTITY_COLUMN} FROM ${STOCK_SOURCE}`,
  );
  return levels.filter(isLowStock).length;
}

/** The adjustment sorts after all that this device has seen, even within one millisecond. */
async function appendAdjustment(
  writer: RecordWriter,
  input: Pick<SupplyAdjustment, 'supplyItemId' | 'kind' | 'quantity'>,
): Promise<void> {
  const [latest] = await writer.query<{ createdAt: string }>(
    'SELECT createdAt FROM supplyAdjustment WHERE supplyItemId = ? ORDER BY createdAt DESC LIMIT 1',
    [input.supplyItemId],
  );
  const earliestMs = latest ? Date.parse(latest.createdAt) + 1 : 0;
  const createdAt = toInstant(Math.max(Date.parse(writer.now), earliestMs));
  await writer.create('supplyAdjustment', input, { createdAt });
}

/** Adds `delta`. A decrease is limited to the stock, so it cannot consume another device's delivery. */
export async function stepStock(
  writer: RecordWriter,
  supplyItemId: string,
  delta: number,
): Promise<void> {
  const supply = await findSupply(writer, supplyItemId);
  if (!supply) throw new RecordNotFoundError(`supplyItem ${supplyItemId} does not exist`);
  const quantity = Math.max(delta, -supply.quantity);
  if (quantity !== 0) await appendAdjustment(writer, { supplyItemId, kind: 'step', quantity });
}

export function setStockCount(
  writer: RecordWriter,
  supplyItemId: string,
  quantity: number,
): Promise<void> {
  return appendAdjustment(writer, { supplyItemId, kind: 'count', quantity });
}

export async function createSupply(
  writer: RecordWriter,
  { quantity, ...fields }: SupplyInput,
): Promise<string> {
  const { id } = await writer.create('supplyItem', fields);
  await setStockCount(writer, id, quantity);
  return id;
}

/** An unchanged quantity writes no count, which would discard steps from other devices. */
export async function updateSupply(
  writer: RecordWriter,
  baseline: Supply,
  { quantity, ...fields }: SupplyInput,
): Promise<void> {
  await writer.update('supplyItem', baseline.id, fields, baseline);
  if (quantity !== baseline.quantity) await setStockCount(writer, baseline.id, quantity);
}

/** The item is deleted first, so that deleting an adjustment does not recompute its stock. */
export async function deleteSupply(writer: RecordWriter, supplyItemId: string): Promise<void> {
  await writer.delete('supplyItem', supplyItemId);
  const adjustments = await writer.query<{ id: string }>(
    'SELECT id FROM supplyAdjustment WHERE supplyItemId = ?',
    [supplyItemId],
  );
  await writer.deleteMany(
    'supplyAdjustment',
    adjustments.map(adjustment => adjustment.id),
  );
}
