import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/icons';
import { RADIUS, SPACING, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'muted', icon }: PillProps) {
  const { tints } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <AppText variant="pill" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.full,
  },
});
