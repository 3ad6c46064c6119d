import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exitWithError } from '../../../dev/exitWithError';
import { findFreePort } from '../../../dev/server/findFreePort';
import { createViteConfig } from '../../../dev/vite/createViteConfig';
import { TEST_NOW } from '../../support/testClock';
import { startTestServer } from '../../support/testServer';

/** Runs as a child of the test runner, and stops when the runner disconnects. */
async function startServers(): Promise<void> {
  const clockOffsetMs = Date.parse(TEST_NOW) - Date.now();
  const server = await startTestServer({
    clock: { getNowMs: () => Date.now() + clockOffsetMs },
    fastifyOptions: { logger: { level: 'error' } },
  });
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'foilio-preview-'));
  const cleanUp = () => Promise.all([server.close(), rm(outputDirectory, { recursive: true })]);
  process.on('disconnect', () => void cleanUp().then(() => process.exit()));

  // A static import would make tsx compile Vite to CommonJS, which breaks the code that it injects.
  const { build, preview } = await import('vite');
  const config = createViteConfig(server.url);
  config.build = { ...config.build, outDir: outputDirectory };
  await build(config).catch(error => cleanUp().then(() => exitWithError(error)));
  const port = await findFreePort();
  await preview({ ...config, preview: { port, host: '127.0.0.1' } });
  process.send?.({ serverUrl: server.url, previewUrl: `http://localhost:${port}` });
}

startServers().catch(exitWithError);
