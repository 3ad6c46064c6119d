import { randomUUID } from 'node:crypto';
import type { EntityInput, EntityName } from '@foilio/domain/entities/entities';
import type { Stylist } from '@foilio/domain/entities/stylist';
import { parseNewRecord } from '@foilio/domain/sync/validatePayload';
import { toInstant, type Instant } from '@foilio/domain/time/instant';
import { addDays, type LocalDate } from '@foilio/domain/time/localDate';
import { resolveOrShiftLocalDateTime, toLocalDate } from '@foilio/domain/time/timeZone';
import type { StoredRecord } from '../../server/src/sync/storedRecords';

/** Collects validated seed records, with dates given as day offsets from today. */
export class SalonBuilder {
  readonly records: StoredRecord[] = [];
  readonly today: LocalDate;

  constructor(
    readonly stylist: Stylist,
    readonly nowMs: number,
  ) {
    this.today = toLocalDate(toInstant(nowMs), stylist.timeZone);
  }

  getDate(dayOffset: number): LocalDate {
    return addDays(this.today, dayOffset);
  }

  getInstant(dayOffset: number, time: string): Instant {
    return resolveOrShiftLocalDateTime(
      { date: this.getDate(dayOffset), time },
      this.stylist.timeZone,
    );
  }

  /** The client's records of `entity`, in the order in which they were added. */
  listClientRecords(entity: EntityName, clientId: string): StoredRecord[] {
    return this.records.filter(
      record => record.entity === entity && record.payload.clientId === clientId,
    );
  }

  addRecord<Name extends EntityName>(
    entity: Name,
    input: EntityInput<Name>,
    {
      id = randomUUID(),
      createdAt = this.getInstant(-200, '09:00'),
    }: { id?: string; createdAt?: Instant } = {},
  ): string {
    const payload = parseNewRecord(entity, id, { ...input, createdAt });
    this.records.push({
      entity,
      id,
      payload,
      fieldTimestamps: {},
      updatedAt: createdAt,
      deleted: false,
    });
    return id;
  }
}
