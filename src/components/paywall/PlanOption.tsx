import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Theme } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Plan } from '../../services/billingService';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { RadioIndicator } from '../RadioIndicator';
import { Touchable } from '../Touchable';

interface PlanOptionProps {
  plan: Plan;
  /** 0 hides the savings label. */
  savingsPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanOption({
  plan,
  savingsPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <RadioIndicator isSelected={isSelected} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="detail" color="muted">
            {t(`paywall.plan.${plan.id}`)}
          </AppText>
          <AppText variant="section">
            {t(`paywall.price.${plan.id}`, { price: plan.displayPrice })}
          </AppText>
        </View>
        {savingsPercent > 0 && (
          <Pill
            tone="success"
            label={t('paywall.savings', { percent: savingsPercent })}
          />
        )}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingHorizontal: 14,
      paddingVertical: 9,
      borderWidth: 2,
      borderRadius: RADIUS.card,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    selectedOption: { borderColor: colors.primary },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.tiny,
    },
    texts: { flexShrink: 1 },
  });
