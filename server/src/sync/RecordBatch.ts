import { getRecordKey, type RecordReference } from '@foilio/domain/sync/protocol';
import type { AccountTransaction } from './accountTransaction';
import { loadStoredRecords, saveStoredRecords, type StoredRecord } from './storedRecords';

/** The records that one push reads and changes. Changes stay in memory until `save`. */
export class RecordBatch {
  private readonly recordsByKey = new Map<string, StoredRecord>();
  private readonly changedRecordsByKey = new Map<string, StoredRecord>();

  constructor(readonly transaction: AccountTransaction) {}

  async load(references: RecordReference[]): Promise<void> {
    const { client, stylistId } = this.transaction;
    this.add(await loadStoredRecords(client, stylistId, references));
  }

  /** Keeps the in-memory version of a record that the batch already holds. */
  add(records: StoredRecord[]): void {
    for (const record of records) {
      if (!this.find(record)) this.recordsByKey.set(getRecordKey(record.entity, record.id), record);
    }
  }

  find({ entity, id }: RecordReference): StoredRecord | undefined {
    return this.recordsByKey.get(getRecordKey(entity, id));
  }

  list(): StoredRecord[] {
    return [...this.recordsByKey.values()];
  }

  listChanged(): StoredRecord[] {
    return [...this.changedRecordsByKey.values()];
  }

  replace(record: StoredRecord): void {
    const key = getRecordKey(record.entity, record.id);
    this.recordsByKey.set(key, record);
    this.changedRecordsByKey.set(key, record);
  }

  save(): Promise<void> {
    return saveStoredRecords(this.transaction, this.listChanged());
  }
}
