import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { RadioGroupProps } from './RadioList';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} color={color} size={18} />}
            <AppText variant="rowTitle" color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surface,
    },
    segment: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.small,
      borderRadius: RADIUS.button - TRACK_PADDING,
    },
    selectedSegment: {
      backgroundColor: colors.selectedSurface,
      boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
    },
  });
