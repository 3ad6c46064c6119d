import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from '../../dev/server/findFreePort';
import { scripts } from '../../server/package.json';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
/** The options of `npm start`, except the one that would read a developer's .env file. */
const NODE_OPTIONS = scripts.start.match(/--(?!env-file)\S+/g) ?? [];

export type ProductionBuild = Awaited<ReturnType<typeof buildProductionServer>>;

/** Builds into a new directory below server/dist, from which Node resolves the server's packages. */
export async function buildProductionServer() {
  await mkdir(path.join(SERVER_DIRECTORY, 'dist'), { recursive: true });
  const outputDirectory = await mkdtemp(path.join(SERVER_DIRECTORY, 'dist', 'test-'));
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'build.ts', outputDirectory], {
    cwd: SERVER_DIRECTORY,
  });
  return {
    bundlePath: path.join(outputDirectory, 'main.js'),
    deleteBuild: () => rm(outputDirectory, { recursive: true }),
  };
}

/** Runs the bundle as a process on loopback. Rejects with its output when it exits at start. */
export async function startProductionServer(
  { bundlePath }: ProductionBuild,
  variables: Record<string, string>,
) {
  const port = variables.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...NODE_OPTIONS, bundlePath], {
    env: { PORT: port, PUBLIC_URL: url, MAIL_FROM: 'hello@foilio.test', ...variables },
  });
  const closeEvent = once(child, 'close');

  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  function waitForOutput(text: string): Promise<void> {
    return new Promise((resolve, reject) => {
      function resolveOnMatch() {
        if (!output.includes(text)) return;
        child.stdout.off('data', resolveOnMatch);
        resolve();
      }
      child.stdout.on('data', resolveOnMatch);
      resolveOnMatch();
      closeEvent.then(([exitCode]) => reject(new Error(`Exit code ${exitCode}: ${output}`)));
    });
  }

  /** Resolves to the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    const [exitCode] = await closeEvent;
    return exitCode;
  }

  await waitForOutput('Server listening');
  return { url, pid: child.pid, getOutput: () => output, waitForOutput, stop };
}
