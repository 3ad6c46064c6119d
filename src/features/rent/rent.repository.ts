import type { RentRate } from '@foilio/domain/entities/money';
import { getFirstRentDate, type RentTerms } from '@foilio/domain/money/rent';
import type { SqlExecutor } from '../../core/database/Database';
import { listRecords } from '../../core/database/readRecords';
import type { RecordWriter } from '../../core/sync/RecordWriter';

/** In the order that the functions of `domain/money/rent` require. */
export function listRentRates(database: SqlExecutor): Promise<RentRate[]> {
  return listRecords(database, 'rentRate', 'ORDER BY effectiveDate, createdAt, id');
}

/** For Business Setup. An `amountCents` of 0 creates no rate. */
export async function createFirstRentRate(
  writer: RecordWriter,
  { amountCents, period }: Pick<RentRate, 'amountCents' | 'period'>,
): Promise<void> {
  if (amountCents === 0) return;
  const [stylist] = await listRecords(writer, 'stylist');
  if (!stylist) throw new Error('createFirstRentRate requires a stylist record');
  const effectiveDate = getFirstRentDate(stylist);
  await writer.create('rentRate', { effectiveDate, amountCents, period });
}

/** Edits `baseline`, or adds a rate when it is null. */
export async function saveRentRate(
  writer: RecordWriter,
  terms: RentTerms,
  baseline: RentRate | null,
): Promise<'saved' | 'duplicateDate'> {
  const isDateTaken = (await listRentRates(writer)).some(
    rate => rate.effectiveDate === terms.effectiveDate && rate.id !== baseline?.id,
  );
  if (isDateTaken) return 'duplicateDate';
  if (baseline) await writer.update('rentRate', baseline.id, terms, baseline);
  else await writer.create('rentRate', terms);
  return 'saved';
}
