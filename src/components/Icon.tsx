import { createIconSet } from '@react-native-vector-icons/common';
import iconGlyphs from '../constants/iconGlyphs.json';
import type { IconName } from '../constants/icons';
import type { ForegroundColor } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

// @react-native-vector-icons/material-design-icons adds the font to the native projects.
const MaterialDesignIcons = createIconSet(iconGlyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the adjacent text or the enclosing control supplies the accessible name. */
export function Icon({ name, size = 22, color = 'muted' }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
