import themeData from './themes.data.json';

export type Theme = (typeof themeData)[number];
export type ThemeColors = Theme['colors'];

export const THEMES: readonly Theme[] = themeData;
export const DEFAULT_THEME_ID = 1;

export function getTheme(themeId: number): Theme {
  const theme = THEMES.find(({ id }) => id === themeId);
  if (!theme) {
    throw new RangeError(`themeId must be between 1 and ${THEMES.length}; received ${themeId}`);
  }
  return theme;
}
