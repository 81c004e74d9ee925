import { createContext, useContext, type PropsWithChildren } from 'react';
import {
  ELEVATED_DARK_THEME,
  LIGHT_THEME,
  type Theme,
} from '../constants/theme';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Supplies the colors of content that is drawn above a screen. */
export function ElevatedThemeProvider({ children }: PropsWithChildren) {
  const { isDark } = useTheme();
  return (
    <ThemeContext value={isDark ? ELEVATED_DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}
