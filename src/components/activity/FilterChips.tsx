import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Theme } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText';
import type { RadioGroupProps } from '../RadioList';
import { Touchable } from '../Touchable';

export function FilterChips<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" color={isSelected ? 'onAccent' : 'text'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // The chips scroll through the screen's margins.
    scrollView: {
      marginHorizontal: -SPACING.screen,
      marginTop: -SPACING.tiny,
      marginBottom: SPACING.gap,
    },
    chips: { gap: SPACING.small, paddingHorizontal: SPACING.screen },
    target: { justifyContent: 'center' },
    chip: {
      paddingHorizontal: SPACING.card,
      paddingVertical: SPACING.small,
      borderRadius: RADIUS.full,
      backgroundColor: colors.surface,
    },
    selectedChip: { backgroundColor: colors.accent },
  });
