import { MINUTE_MS, SECOND_MS } from '@foilio/domain/time/durations';
import { buildApp } from './buildApp';
import { createDependencies } from './config/createDependencies';
import { parseConfig } from './config/parseConfig';
import { migrateDatabase } from './database/migrate';
import { logSerializers } from './http/logSerializers';
import { startJobs } from './jobs/startJobs';

/** Long enough for a 15 MB upload on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const dependencies = createDependencies(config);
  await migrateDatabase(dependencies.pool).catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`),
  );

  const app = buildApp(dependencies, {
    logger: { level: config.core.LOG_LEVEL, serializers: logSerializers },
    trustProxy: config.core.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  await app.listen({ host: config.core.HOST, port: config.core.PORT });
  const stopJobs = startJobs(dependencies, app.log);

  const signal = await new Promise(resolve => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
  app.log.info({ signal }, 'Shutting down');
  setTimeout(() => exitWithMessage('Shutdown timed out'), SHUTDOWN_TIMEOUT_MS).unref();
  // `close` leaves a keep-alive connection open when its request finishes after the call.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS).unref();
  await Promise.all([app.close(), stopJobs()]);
  await dependencies.pool.end();
}

startServer().catch((error: Error) => exitWithMessage(error.message));
