import { MAX_SYNC_BODY_BYTES, syncRequestSchema } from '@foilio/domain/sync/protocol';
import { toInstant } from '@foilio/domain/time/instant';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { runAccountTransaction } from './accountTransaction';
import { addRecordsToPage, pullRecords } from './pullRecords';
import { pushOps, type PushResult } from './pushOps';
import { assertCursorValid, findCommitId } from './syncCommits';

const EMPTY_PUSH_RESULT: PushResult = { rejectedOps: [], lostRecords: [] };

export function registerSyncRoutes(app: App, { pool, clock }: ServerDependencies): void {
  const options = { bodyLimit: MAX_SYNC_BODY_BYTES, schema: { body: syncRequestSchema } };

  app.post('/sync', options, async ({ stylistId, body }, reply) => {
    const cursor = body.cursor ?? 0;
    await assertCursorValid(pool, stylistId, cursor, body.commitId);

    const { rejectedOps, lostRecords, createdVersions } =
      body.ops.length === 0
        ? EMPTY_PUSH_RESULT
        : await runAccountTransaction(pool, stylistId, transaction =>
            pushOps(transaction, body.ops),
          );

    const canSkipCreated = body.skipsCreatedRecords && createdVersions?.before === cursor;
    const page = await pullRecords(
      pool,
      stylistId,
      canSkipCreated ? createdVersions.after : cursor,
    );
    const commitId = await findCommitId(pool, stylistId, page.cursor);
    await addRecordsToPage(pool, stylistId, [...lostRecords, ...body.reloadRecords], page);

    const recordsJson = [...page.recordJsonByKey.values()].join(',');
    return reply
      .type('application/json')
      .send(
        `{"rejectedOps":${JSON.stringify(rejectedOps)},"records":[${recordsJson}],` +
          `"cursor":${page.cursor},"commitId":${JSON.stringify(commitId)},` +
          `"hasMore":${page.hasMore},"serverTime":"${toInstant(clock.getNowMs())}"}`,
      );
  });
}
