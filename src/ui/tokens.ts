import type { TextStyle } from 'react-native';

/** PostScript names, which equal the file names, so one name works on iOS and Android. */
const fonts = {
  serif: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const spacing = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24 } as const;

export const radii = {
  thumbnail: 10,
  input: 12,
  button: 14,
  photo: 14,
  card: 18,
  hero: 24,
  full: 999,
} as const;

export const heights = {
  header: 56,
  button: 54,
  input: 52,
  touchTarget: 44,
  chip: 36,
  row: 62,
} as const;

export const MOTION_DURATION_MS = 200;

/** Translucent colors that lie on a photo or on the hero, and so are the same in every theme. */
export const overlayColors = {
  scrim: 'rgba(0, 0, 0, 0.62)',
  onScrim: '#FFFFFF',
  heroSurface: 'rgba(255, 255, 255, 0.08)',
  heroBorder: 'rgba(255, 255, 255, 0.18)',
  onHeroMuted: 'rgba(255, 255, 255, 0.78)',
} as const;
