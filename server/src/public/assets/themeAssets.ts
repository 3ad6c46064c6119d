import { createHash } from 'node:crypto';
import { SafeHtml } from '@foilio/domain/html';
import { getTheme, type Theme } from '@foilio/domain/themes';
import { BASE_STYLES } from './baseStyles';
import { BOOKING_STYLES } from './bookingStyles';
import { COMPONENT_STYLES } from './componentStyles';
import { FONT_STYLES } from './fonts';
import { PAGE_SCRIPT } from './pageScript';
import { PHOTO_STYLES } from './photoStyles';
import { PORTFOLIO_STYLES } from './portfolioStyles';

interface ThemeAssets {
  /** Inline, so that the first response is enough to paint the page. */
  elements: SafeHtml;
  contentSecurityPolicy: string;
}

const SHARED_STYLES = [
  FONT_STYLES,
  BASE_STYLES,
  COMPONENT_STYLES,
  PHOTO_STYLES,
  PORTFOLIO_STYLES,
  BOOKING_STYLES,
].join('');

function getHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

function createThemeStyles({ isDark, colors }: Theme): string {
  const variables = Object.entries(colors).map(
    ([name, color]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${color}`,
  );
  return `:root{color-scheme:${isDark ? 'dark' : 'light'};${variables.join(';')}}`;
}

export function getThemeAssets(themeId: number): ThemeAssets {
  const styles = createThemeStyles(getTheme(themeId)) + SHARED_STYLES;
  return {
    elements: new SafeHtml(`<style>${styles}</style><script>${PAGE_SCRIPT}</script>`),
    contentSecurityPolicy: [
      "default-src 'none'",
      `style-src ${getHashSource(styles)}`,
      `script-src ${getHashSource(PAGE_SCRIPT)}`,
      "img-src 'self' data:",
      "font-src 'self'",
      "form-action 'self'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
  };
}
