import path from 'node:path';
import type { InlineConfig } from 'vite';
import { pdfPlugin } from './pdfPlugin';
import { workletsPlugin } from './workletsPlugin';

// Third-party packages ship `.web.*` files, and JSX in `.js` files. Our own code has neither.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const BUNDLER_OPTIONS = { shimMissingExports: true, moduleTypes: { '.js': 'jsx' } } as const;

export function createViteConfig(serverUrl: string): InlineConfig {
  return {
    configFile: false,
    root: path.join(__dirname, '../preview'),
    logLevel: 'error',
    plugins: [workletsPlugin, pdfPlugin],
    define: {
      global: 'globalThis',
      __DEV__: 'false',
      'process.env.JEST_WORKER_ID': 'undefined',
      'import.meta.env.VITE_SERVER_URL': JSON.stringify(serverUrl),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: { rolldownOptions: { ...BUNDLER_OPTIONS, resolve: { extensions: EXTENSIONS } } },
    build: { minify: false, reportCompressedSize: false, rolldownOptions: BUNDLER_OPTIONS },
  };
}
