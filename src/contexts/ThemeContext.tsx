import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../constants/colors';
import type { Appearance } from '../types/appearance';

interface Theme {
  scheme: 'light' | 'dark';
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(createStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
