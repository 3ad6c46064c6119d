import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Without this Babel plugin, Reanimated's animations silently do nothing. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    const isOwnSource = /\.tsx?$/.test(filename) && !filename.includes('node_modules');
    if (!isOwnSource || !/react-native-(reanimated|gesture-handler)|'worklet'/.test(code))
      return null;
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};
