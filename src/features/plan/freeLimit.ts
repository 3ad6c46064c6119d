import { FREE_PLAN_LIMITS, isProActive } from '@foilio/domain/plan';
import { countRecords, listRecords } from '../../core/database/readRecords';
import type { RecordWriter } from '../../core/sync/RecordWriter';

/** Call inside the write that creates the record, so the count cannot change in between. */
export async function isAtFreeLimit(
  writer: RecordWriter,
  entity: keyof typeof FREE_PLAN_LIMITS,
): Promise<boolean> {
  const [stylist] = await listRecords(writer, 'stylist');
  if (stylist && isProActive(stylist, Date.parse(writer.now))) return false;
  return (await countRecords(writer, entity)) >= FREE_PLAN_LIMITS[entity];
}
