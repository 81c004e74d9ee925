import { useMemo } from 'react';
import type { Theme } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

/** `createStyles` must be a module-level function, so that the result is memoized. */
export function useThemedStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
