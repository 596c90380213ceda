import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import {
  darkOutdoorPalette,
  darkPalette,
  lightOutdoorPalette,
  lightPalette,
  type Palette,
} from './palettes';

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Palette;
}

export const themes = {
  light: {
    regular: { isDark: false, colors: lightPalette },
    outdoor: { isDark: false, colors: lightOutdoorPalette },
  },
  dark: {
    regular: { isDark: true, colors: darkPalette },
    outdoor: { isDark: true, colors: darkOutdoorPalette },
  },
} as const satisfies Record<string, Record<string, Theme>>;

export const ThemeContext = createContext<Theme>(themes.light.regular);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
