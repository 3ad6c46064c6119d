import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the server on a temporary database, and serves a build of the preview. */
export default async function setUpServers() {
  const child = fork(require.resolve('./startServers'), { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (child.exitCode !== null) throw new Error(`startServers exited with code ${child.exitCode}`);
  process.env.E2E_SERVER_URL = message.serverUrl;
  process.env.E2E_PREVIEW_URL = message.previewUrl;

  return async function stopServers() {
    child.disconnect();
    await exit;
  };
}
