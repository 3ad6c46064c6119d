import assert from 'node:assert/strict';
import { ENTITY_NAMES } from '@foilio/domain/entities/entities';
import type { SyncOp, SyncRecord } from '@foilio/domain/sync/protocol';
import { findRecord, listRecords } from '../../src/core/database/readRecords';
import type { AccountSession } from '../../src/core/session/AccountSession';
import { RECORD_DELETED_CODE, selectOps } from '../../src/core/sync/opQueue';
import { readProfitReport } from '../../src/features/money/profit.repository';
import { listSupplies } from '../../src/features/supplies/supplies.repository';
import { TIME_ZONE, type AllergyEdit } from './ActionContext';
import {
  predictRecords,
  predictRevenueCents,
  predictStock,
  type ExpectedRecord,
} from './referenceModel';

const YEAR = { unit: 'year', firstDate: '2027-01-01', lastDate: '2027-12-31' } as const;

type RecordsById = Record<string, Record<string, unknown>>;

export interface Outcome {
  sessions: AccountSession[];
  serverRecords: SyncRecord[];
  writes: SyncOp[];
  allergyEdits: AllergyEdit[];
}

function assertEqual(invariant: string, actual: unknown, expected: unknown): void {
  try {
    // A round trip removes prototypes, which differ between Jest's realm and Node's.
    assert.deepEqual(JSON.parse(JSON.stringify([actual])), JSON.parse(JSON.stringify([expected])));
  } catch (error) {
    throw new Error(`${invariant}: ${error.message}`, { cause: error });
  }
}

async function assertConverged({ database }: AccountSession, serverRecords: RecordsById) {
  const deviceRecords: RecordsById = {};
  for (const entity of ENTITY_NAMES) {
    for (const { id, ...fields } of await listRecords(database, entity)) deviceRecords[id] = fields;
  }
  assertEqual('Convergence', deviceRecords, serverRecords);

  const ops = await database.query('SELECT * FROM syncOp WHERE errorCode IS NOT ?', [
    RECORD_DELETED_CODE,
  ]);
  assertEqual('No op is rejected or left in the queue', ops, []);
}

function assertRecordsMatch(records: RecordsById, expectedRecords: ExpectedRecord[]): void {
  for (const { entity, id, existence, fields } of expectedRecords) {
    const record = records[id];
    if (existence !== 'either') {
      assertEqual(`Existence of ${entity} ${id}`, record ? 'live' : 'deleted', existence);
    }
    if (!record) continue;
    const actualFields = Object.fromEntries(Object.keys(fields).map(name => [name, record[name]]));
    if (entity === 'client') actualFields.allergyTags = [...record.allergyTags].sort();
    assertEqual(`Latest write of ${entity} ${id}`, actualFields, fields);
  }
  const unknownIds = Object.keys(records).filter(id => !expectedRecords.some(r => r.id === id));
  assertEqual('No record comes from an aborted write', unknownIds, []);
}

/** Only a stylist who saw an allergy can remove it, and no merge repeats one. */
function assertAllergiesKept(records: RecordsById, edits: AllergyEdit[]): void {
  for (const { clientId, added } of edits.filter(edit => edit.clientId in records)) {
    const { allergyTags, allergyNotes } = records[clientId];
    const allergies = [...allergyTags, ...allergyNotes.split('\n')];
    for (const text of added) {
      if (edits.some(edit => edit.clientId === clientId && edit.removed.includes(text))) continue;
      assertEqual(
        'Allergies are kept once',
        allergies.filter(item => item === text),
        [text],
      );
    }
  }
}

async function assertTotalsMatch({ database }: AccountSession, expectedRecords: ExpectedRecord[]) {
  const { revenueCents } = await readProfitReport(database, YEAR, TIME_ZONE, []);
  assertEqual('Revenue', revenueCents, predictRevenueCents(expectedRecords));
  for (const { id, quantity } of await listSupplies(database)) {
    assertEqual('Stock', quantity, predictStock(expectedRecords, id));
  }
}

/** A pull must not hide an edit that is still queued. Allergies merge, so they can differ. */
export async function assertQueuedEditsVisible({ database }: AccountSession): Promise<void> {
  const ops = await selectOps(database, 'syncOp WHERE errorCode IS NULL');
  const lastOps = new Map(ops.map(op => [op.entityId, op]));
  for (const { op, entity, entityId, payload } of lastOps.values()) {
    const record = await findRecord(database, entity, entityId);
    assertEqual(`Queued ${op} of ${entity} is visible`, record ? 'upsert' : 'delete', op);
    for (const field of Object.keys(payload).filter(name => !/allergy|uploaded/i.test(name))) {
      assertEqual(`Queued ${entity}.${field} is visible`, record[field], payload[field]);
    }
  }
}

/** Checks a history after every device has synced without faults. */
export async function assertInvariants(outcome: Outcome): Promise<void> {
  const records: RecordsById = Object.fromEntries(
    outcome.serverRecords
      .filter(record => !record.deleted)
      .map(({ id, payload, updatedAt }) => [id, { ...payload, updatedAt }]),
  );
  const expectedRecords = predictRecords(outcome.writes);
  assertAllergiesKept(records, outcome.allergyEdits);
  assertRecordsMatch(records, expectedRecords);
  for (const session of outcome.sessions) {
    await assertConverged(session, records);
    await assertTotalsMatch(session, expectedRecords);
  }
}
