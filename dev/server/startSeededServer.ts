import path from 'node:path';
import { startJobs } from '../../server/src/jobs/startJobs';
import { createDevAccount } from '../seed/createDevAccount';
import { TEST_LOGINS } from '../seed/testLogins';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { createDevClock } from './devClock';
import { startDevServer, type DevServer } from './startDevServer';

/** Starts the dev server on the database at `DATABASE_URL`, and creates missing test logins. */
export async function startSeededServer(): Promise<DevServer> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const clock = createDevClock();
  const server = await startDevServer({
    databaseUrl,
    clock,
    registerRoutes: clock.registerRoute,
    mediaDirectory: path.join(__dirname, '../../.data/media'),
    port: Number(process.env.PORT ?? 3000),
    host: process.env.HOST,
    fastifyOptions: { logger: { level: 'warn' } },
  });

  for (const login of TEST_LOGINS) {
    const { rowCount } = await server.dependencies.pool.query(
      'SELECT 1 FROM accounts WHERE email = $1',
      [login.email],
    );
    if (rowCount === 0) await createDevAccount(server.dependencies, login);
  }

  console.log(`Server       ${server.url}`);
  console.log(`Public page  ${server.url}/@${TEST_LOGINS[0].handle}`);
  console.log(`Inbox        ${server.url}/dev/inbox.json (sign-in codes arrive here)`);
  for (const { email, description } of TEST_LOGINS)
    console.log(`Test login   ${email} (${description})`);

  const stopJobs = startJobs(server.dependencies, server.app.log);
  return { ...server, close: () => stopJobs().then(server.close) };
}
