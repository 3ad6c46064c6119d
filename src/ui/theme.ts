import { DEFAULT_THEME_ID, getTheme, type Theme, type ThemeColors } from '@foilio/domain/themes';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { overlayColors } from './tokens';

export type ColorName = keyof ThemeColors | keyof typeof overlayColors;

export const ThemeContext = createContext<Theme>(getTheme(DEFAULT_THEME_ID));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useColor(name: ColorName): string {
  const { colors } = useTheme();
  return name in colors
    ? colors[name as keyof ThemeColors]
    : overlayColors[name as keyof typeof overlayColors];
}

/** Returns a hook whose style sheet is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
