import type { SqlExecutor } from '../../core/database/Database';
import { readLocalValue } from '../../core/database/localValues';
import type { TableName } from '../../core/database/TableName';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { readSyncState } from '../../core/sync/syncState';
import { HAS_SHARED_LINK_KEY } from '../shareLink/publicPageUrl';

const CHECKLIST_STATE_KEY = 'checklistState';

export const CHECKLIST_TABLES: readonly TableName[] = [
  'stylist',
  'service',
  'client',
  'post',
  'bookingRequest',
  'localValue',
  'syncOp',
];

export type ChecklistState = 'open' | 'closed';

export interface SetupProgress {
  hasServices: boolean;
  hasHours: boolean;
  hasClients: boolean;
  hasPublicPost: boolean;
  hasSharedLink: boolean;
}

export interface Checklist {
  state: ChecklistState;
  /** False when `state` differs from the stored one, and must be saved to stay in effect. */
  isStateSaved: boolean;
  progress: SetupProgress;
  /** The post that the publishing step opens. Undefined without posts. */
  latestPostId: string | undefined;
}

async function hasRow(database: SqlExecutor, source: string): Promise<boolean> {
  return (await database.query(`SELECT 1 FROM ${source} LIMIT 1`)).length > 0;
}

async function readSetupProgress(database: SqlExecutor): Promise<SetupProgress> {
  return {
    hasServices: await hasRow(database, 'service'),
    hasHours: await hasRow(database, "stylist WHERE workingHours <> '[]'"),
    hasClients: await hasRow(database, 'client'),
    hasPublicPost: await hasRow(database, 'post WHERE isPublic = 1'),
    // A request shows that the link was shared, possibly from another device.
    hasSharedLink:
      (await readLocalValue<boolean>(database, HAS_SHARED_LINK_KEY)) === true ||
      (await hasRow(database, 'bookingRequest')),
  };
}

/**
 * Returns null before the first sync completes and once the checklist is stored as closed. An
 * account whose first sync brings clients is established, so its checklist starts closed.
 */
export async function readChecklist(database: SqlExecutor): Promise<Checklist | null> {
  const storedState = await readLocalValue<ChecklistState>(database, CHECKLIST_STATE_KEY);
  if (storedState === 'closed' || (await readSyncState(database)).lastSyncedAt === null)
    return null;

  const progress = await readSetupProgress(database);
  const isEstablished = storedState === null && progress.hasClients;
  const isComplete = Object.values(progress).every(Boolean);
  const state = isEstablished || isComplete ? 'closed' : 'open';
  const [latestPost] = await database.query<{ id: string }>(
    'SELECT id FROM post ORDER BY createdAt DESC LIMIT 1',
  );
  return { state, isStateSaved: state === storedState, progress, latestPostId: latestPost?.id };
}

export function saveChecklistState(writer: RecordWriter, state: ChecklistState): Promise<void> {
  return writer.setLocalValue(CHECKLIST_STATE_KEY, state);
}
