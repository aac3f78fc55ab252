import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { darkPalette, heroPalette, lightPalette, type Palette } from './palettes';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, card: 18, xl: 24, xxl: 32, xxxl: 40 };
export const radii = { sm: 8, input: 12, md: 16, lg: 24, full: 999 };
export const sizes = { touchTarget: 44, control: 54, contentMaxWidth: 560 };
export const motion = { durationMs: 250, revealDurationMs: 700 };
export const cardShadow = '0 2px 10px rgba(0, 0, 0, 0.05)';

export const tabularDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  timer: { fontSize: 52, lineHeight: 60, fontWeight: '700', letterSpacing: -2, ...tabularDigits },
  score: { fontSize: 36, lineHeight: 42, fontWeight: '800', letterSpacing: -1.2, ...tabularDigits },
  display: { fontSize: 38, lineHeight: 43, fontWeight: '800', letterSpacing: -1.4 },
  title: { fontSize: 28, lineHeight: 33, fontWeight: '900', letterSpacing: -0.9 },
  heading: { fontSize: 21, lineHeight: 26, fontWeight: '800', letterSpacing: -0.5 },
  section: { fontSize: 16, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export interface Theme {
  isDark: boolean;
  colors: Palette;
}

export const lightTheme: Theme = { isDark: false, colors: lightPalette };
export const darkTheme: Theme = { isDark: true, colors: darkPalette };
export const heroTheme: Theme = { isDark: true, colors: heroPalette };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
