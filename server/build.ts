import path from 'node:path';
import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

const outputDirectory = process.argv[2] ?? path.join(__dirname, 'dist');

buildSync({
  entryPoints: [path.join(__dirname, 'src/main.ts')],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // @foilio/domain is TypeScript source, which Node cannot load.
  external: Object.keys(dependencies).filter(name => name !== '@foilio/domain'),
  logLevel: 'info',
});
