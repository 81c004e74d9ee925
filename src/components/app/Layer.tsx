import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { layoutStyles } from '../layoutStyles';

/** Fills the window. While `isCovered` is true, screen readers skip `children`. */
export function Layer({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden={isCovered}
      // View flattening would otherwise reparent the native screens when `isCovered` changes.
      collapsable={false}
      style={[layoutStyles.fill, { backgroundColor: colors.background }]}
    >
      {children}
    </View>
  );
}
