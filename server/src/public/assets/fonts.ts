import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { App } from '../../http/App';

const FACES = [
  { family: 'fraunces', weight: 600 },
  { family: 'inter', weight: 400 },
  { family: 'inter', weight: 600 },
];

// A browser tries later subsets first, and loads one only when the page has text in its range.
const SUBSETS = [
  { name: 'latin', unicodeRange: 'U+0-2FF,U+2000-22FF' },
  { name: 'latin-ext', unicodeRange: 'U+100-2AF,U+1E00-1EFF' },
];

const FONTS = FACES.flatMap(({ family, weight }) =>
  SUBSETS.map(subset => {
    const fileName = `${family}-${subset.name}-${weight}-normal.woff2`;
    const content = readFileSync(require.resolve(`@fontsource/${family}/files/${fileName}`));
    const contentHash = createHash('sha256').update(content).digest('hex').slice(0, 8);
    return { family, weight, subset, content, path: `/fonts/${contentHash}/${fileName}` };
  }),
);

export const PRELOADED_FONT_PATHS = FONTS.filter(({ subset }) => subset.name === 'latin').map(
  ({ path }) => path,
);

// With `optional`, a font that arrives late waits for the next page instead of shifting this one.
export const FONT_STYLES = FONTS.map(
  ({ family, weight, subset, path }) =>
    `@font-face{font-family:${family};font-weight:${weight};font-display:optional;` +
    `src:url(${path}) format("woff2");unicode-range:${subset.unicodeRange}}`,
).join('');

export function registerFontRoutes(app: App): void {
  for (const { path, content } of FONTS) {
    app.get(path, { schema: { hide: true } }, (_request, reply) =>
      reply
        .type('font/woff2')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(content),
    );
  }
}
