import type { FastifyServerOptions } from 'fastify';
import { buildApp } from '../../server/src/buildApp';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createPool } from '../../server/src/database/pool';
import type { Clock, ServerDependencies } from '../../server/src/dependencies';
import type { App } from '../../server/src/http/App';
import { createSmtpMailer } from '../../server/src/mail/mailer';
import { createDiskMediaStore } from '../../server/src/media/diskMediaStore';
import { registerDevRoutes } from './dev.routes';
import { fakeIdentityClients } from './fakeIdentityClients';
import { createFakeStoreClients } from './fakeStoreClients';
import { startInbox, type Inbox } from './inbox';

export interface DevServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  port: number;
  host?: string;
  clock?: Clock;
  /** Replaces some of the default dependencies. */
  overrides?: Partial<ServerDependencies>;
  fastifyOptions?: FastifyServerOptions;
  registerRoutes?: (app: App) => void;
}

export interface DevServer {
  url: string;
  app: App;
  dependencies: ServerDependencies;
  inbox: Inbox;
  close(): Promise<void>;
}

/** Starts the real server with a local inbox, fake identity and store clients, and dev routes. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { port, host = '127.0.0.1', clock = { getNowMs: Date.now } } = options;
  const pool = createPool(options.databaseUrl);
  await migrateDatabase(pool);
  const inbox = await startInbox();
  const url = `http://localhost:${port}`;
  const dependencies: ServerDependencies = {
    pool,
    clock,
    publicUrl: url,
    mediaStore: createDiskMediaStore(options.mediaDirectory),
    mailer: createSmtpMailer(inbox.smtpUrl, 'Foilio <hello@foilio.test>'),
    identityClients: fakeIdentityClients,
    storeClients: createFakeStoreClients(clock),
    ...options.overrides,
  };

  const app = buildApp(dependencies, { forceCloseConnections: true, ...options.fastifyOptions });
  registerDevRoutes(app, dependencies, inbox);
  options.registerRoutes?.(app);
  await app.listen({ port, host });

  async function close(): Promise<void> {
    await app.close();
    await Promise.all([inbox.close(), pool.end()]);
  }
  return { url, app, dependencies, inbox, close };
}
