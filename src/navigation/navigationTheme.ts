import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from '../constants/theme';

const FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

export function createNavigationTheme({
  colors,
  isDark,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: FONTS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
