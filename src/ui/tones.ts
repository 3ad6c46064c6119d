import type { ColorName } from './theme';

export const TONE_COLORS = {
  accent: { foreground: 'accentText', background: 'accentSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  neutral: { foreground: 'textMuted', background: 'surface' },
  onPhoto: { foreground: 'onScrim', background: 'scrim' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
