import { spawn } from 'node:child_process';
import { exitWithError } from './exitWithError';
import { startSeededServer } from './server/startSeededServer';
import { createViteConfig } from './vite/createViteConfig';

function startMetro(port: string): void {
  const cliPath = require.resolve('react-native/cli.js');
  const metro = spawn(process.execPath, [cliPath, 'start', '--port', port, '--no-interactive'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => metro.kill());
  console.log(`Metro        http://localhost:${port} (for npm run ios and npm run android)`);
}

async function startDevelopment(): Promise<void> {
  const server = await startSeededServer();

  // A static import would make tsx compile Vite to CommonJS, which breaks the code that it injects.
  const { createServer } = await import('vite');
  const port = Number(process.env.PREVIEW_PORT ?? 5173);
  const preview = await createServer({
    ...createViteConfig(server.url),
    server: { port, strictPort: true },
  });
  await preview.listen();
  startMetro(process.env.METRO_PORT ?? '8081');
  console.log(`\nOpen the preview at http://localhost:${port}`);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
startDevelopment().catch(exitWithError);
