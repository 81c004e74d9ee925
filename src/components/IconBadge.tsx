import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/icons';
import { RADIUS, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

export const BADGE_DIAMETERS = { small: 32, medium: 38, large: 48, hero: 76 };
const ICON_SIZE_RATIO = 0.54;

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof BADGE_DIAMETERS;
}

export function IconBadge({
  icon,
  tone = 'primary',
  size = 'medium',
}: IconBadgeProps) {
  const { tints } = useTheme();
  const diameter = BADGE_DIAMETERS[size];
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: tints[tone] },
      ]}
    >
      <Icon
        name={icon}
        color={tone}
        size={Math.round(diameter * ICON_SIZE_RATIO)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
