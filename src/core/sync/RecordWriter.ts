import type {
  EntityFields,
  EntityInput,
  EntityName,
  EntityRecord,
  Payload,
} from '@foilio/domain/entities/entities';
import { applyOpPayload, createUpdatePayload } from '@foilio/domain/sync/opPayload';
import {
  assertCrossFieldRules,
  parseNewRecord,
  parseUpdatePayload,
} from '@foilio/domain/sync/validatePayload';
import { toInstant, type Instant } from '@foilio/domain/time/instant';
import type { SqlExecutor } from '../database/Database';
import { writeLocalValue } from '../database/localValues';
import { getRecord } from '../database/readRecords';
import type { TableName } from '../database/TableName';
import { deleteRows, upsertRows } from '../database/writeRows';
import type { SqlRow, SqlValue } from '../device/storage.types';
import { requeueFailedOps } from './failedOps';
import { deleteRecordOps, enqueueOps, type NewOp } from './opQueue';

interface CreateOptions {
  /** A derived id. The default is random. */
  id?: string;
  /** Also the timestamp of the op. The default is the time of the write. */
  createdAt?: Instant;
}

export type RecordChanges<Name extends EntityName> = Partial<EntityFields<Name>>;

type RecordUpdate = {
  [Name in EntityName]: { entity: Name; id: string; changes: RecordChanges<Name> };
}[EntityName];

type StoredFields = Payload & { id: string; updatedAt: Instant };

/** Validates changes, writes their rows and enqueues their ops, all in one transaction. */
export class RecordWriter implements SqlExecutor {
  readonly changedTables = new Set<TableName>();
  private readonly opIdPrefix: string;
  private opCount = 0;

  constructor(
    private readonly transaction: SqlExecutor,
    /** The time of the write, corrected to the server's clock. */
    readonly now: Instant,
    readonly createUuid: () => string,
  ) {
    // The ops of one write share a prefix, so they all win or all lose a tie of timestamps.
    this.opIdPrefix = createUuid().slice(0, -6);
  }

  query<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return this.transaction.query(sql, parameters);
  }

  async create<Name extends EntityName>(
    entity: Name,
    input: EntityInput<Name>,
    options: CreateOptions = {},
  ): Promise<EntityRecord<Name>> {
    const [record] = await this.createMany(entity, [{ input, ...options }]);
    return record as EntityRecord<Name>;
  }

  async createMany<Name extends EntityName>(
    entity: Name,
    items: ({ input: EntityInput<Name> } & CreateOptions)[],
  ): Promise<EntityRecord<Name>[]> {
    const ops = items.map(({ input, id = this.createUuid(), createdAt = this.now }) => {
      const payload = parseNewRecord(entity, id, { ...input, createdAt });
      return { ...this.createOp(entity, id, payload, createdAt), isCreate: true };
    });
    const records = ops.map(op => ({ ...op.payload, id: op.entityId, updatedAt: op.createdAt }));
    await upsertRows(this.transaction, entity, records);
    await this.enqueue(entity, ops);
    return records as EntityRecord<Name>[];
  }

  /**
   * Writes only the fields that differ from `baseline`. A form passes the record that it opened
   * with, so that changes which synced in meanwhile are kept.
   */
  async update<Name extends EntityName>(
    entity: Name,
    id: string,
    changes: RecordChanges<Name>,
    baseline?: EntityRecord<Name>,
  ): Promise<EntityRecord<Name>> {
    const record = await getRecord(this.transaction, entity, id);
    const payload = createUpdatePayload(entity, baseline ?? record, changes);
    if (Object.keys(payload).length === 0) return record;
    return (await this.applyUpdate(
      entity,
      record,
      payload,
      this.getUpdateTime([record]),
    )) as EntityRecord<Name>;
  }

  /** Writes every given field, changed or not, under one timestamp across all the records. */
  async updateTogether(updates: RecordUpdate[]): Promise<void> {
    const loadedUpdates = [];
    for (const update of updates) {
      loadedUpdates.push({
        ...update,
        record: await getRecord(this.transaction, update.entity, update.id),
      });
    }
    const updatedAt = this.getUpdateTime(loadedUpdates.map(({ record }) => record));
    for (const { entity, record, changes } of loadedUpdates)
      await this.applyUpdate(entity, record, changes, updatedAt);
  }

  delete(entity: EntityName, id: string): Promise<void> {
    return this.deleteMany(entity, [id]);
  }

  async deleteMany(entity: EntityName, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await deleteRows(this.transaction, entity, ids);
    // A delete beats any edit, so the records' earlier ops are obsolete.
    await deleteRecordOps(this.transaction, entity, ids);
    await this.enqueue(
      entity,
      ids.map(id => ({ ...this.createOp(entity, id, {}, this.now), op: 'delete' })),
    );
  }

  setLocalValue(key: string, value: unknown): Promise<void> {
    this.changedTables.add('localValue');
    return writeLocalValue(this.transaction, key, value);
  }

  /** A write is always later than the state that it saw, even when the device's clock is behind. */
  private getUpdateTime(records: { updatedAt: Instant }[]): Instant {
    return toInstant(
      Math.max(Date.parse(this.now), ...records.map(record => Date.parse(record.updatedAt) + 1)),
    );
  }

  private async applyUpdate(
    entity: EntityName,
    record: StoredFields,
    rawPayload: Payload,
    updatedAt: Instant,
  ): Promise<Payload> {
    const payload = parseUpdatePayload(entity, rawPayload);
    const updatedRecord = { ...applyOpPayload(entity, record, payload), updatedAt };
    assertCrossFieldRules(entity, record.id, updatedRecord);
    await upsertRows(this.transaction, entity, [updatedRecord]);
    await requeueFailedOps(this.transaction, { entity, id: record.id });
    await this.enqueue(entity, [this.createOp(entity, record.id, payload, updatedAt)]);
    return updatedRecord;
  }

  private createOp(
    entity: EntityName,
    entityId: string,
    payload: Payload,
    createdAt: Instant,
  ): NewOp {
    const id = this.opIdPrefix + (this.opCount++).toString(16).padStart(6, '0');
    return { id, entity, entityId, op: 'upsert', payload, createdAt, isCreate: false };
  }

  private enqueue(entity: EntityName, ops: NewOp[]): Promise<void> {
    this.changedTables.add(entity).add('syncOp');
    return enqueueOps(this.transaction, ops);
  }
}
