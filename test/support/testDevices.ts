import type { EntityInput, EntityName } from '@foilio/domain/entities/entities';
import { findRecord, listRecords } from '../../src/core/database/readRecords';
import type { SessionDevice } from '../../src/core/session/AccountSession';
import type { RecordChanges } from '../../src/core/sync/RecordWriter';
import { corruptRejectedText } from './rejectedText';
import { createTestClock } from './testClock';
import type { TestAccount } from './testServer';
import { openDeviceSession } from './testSession';

export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>;

/** A device session with one-call writes. The server rejects its ops that hold `REJECTED_TEXT`. */
export async function openTestDevice(
  server: { url: string },
  account: Pick<TestAccount, 'token' | 'stylist'>,
  overrides: Partial<SessionDevice> = {},
) {
  const clock = createTestClock();
  const session = await openDeviceSession(server, account, { clock, ...overrides });
  const interceptorId = session.api.interceptors.request.use(request =>
    request.url === '/sync' ? { ...request, data: corruptRejectedText(request.data) } : request,
  );
  return {
    ...session,
    clock,
    stopRejecting: () => session.api.interceptors.request.eject(interceptorId),
    create: <Name extends EntityName>(entity: Name, input: EntityInput<Name>) =>
      session.write(writer => writer.create(entity, input)),
    update: <Name extends EntityName>(entity: Name, id: string, changes: RecordChanges<Name>) =>
      session.write(writer => writer.update(entity, id, changes)),
    delete: (entity: EntityName, id: string) => session.write(writer => writer.delete(entity, id)),
    find: <Name extends EntityName>(entity: Name, id: string) =>
      findRecord(session.database, entity, id),
    list: <Name extends EntityName>(entity: Name) =>
      listRecords(session.database, entity, 'ORDER BY id'),
    listOps: () => session.database.query('SELECT * FROM syncOp ORDER BY sequence'),
  };
}

export async function synchronizeInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.synchronize();
}
