import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Theme } from '../../constants/theme';
import type { Paywall } from '../../hooks/usePaywall';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getYearlySavingsPercent } from '../../utils/planSavings';
import { Button } from '../Button';
import { layoutStyles } from '../layoutStyles';
import { PlanOption } from './PlanOption';
import { PurchaseTerms } from './PurchaseTerms';

export function PlanPicker({ paywall }: { paywall: Paywall }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { plans, selectedPlan, operation } = paywall;

  if (operation === 'load') {
    return (
      <>
        <View style={styles.planSkeleton} />
        <View style={styles.planSkeleton} />
        <Button
          label={t('paywall.loading')}
          variant="secondary"
          isBusy
          onPress={paywall.reloadPlans}
        />
        <View style={styles.termsSpacer} />
      </>
    );
  }
  if (!selectedPlan) {
    return (
      <Button label={t('common.tryAgain')} onPress={paywall.reloadPlans} />
    );
  }
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('paywall.plans')}
        style={layoutStyles.stack}
      >
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingsPercent={
              plan.id === 'yearly' ? getYearlySavingsPercent(plans) : 0
            }
            isSelected={plan === selectedPlan}
            isDisabled={operation !== null}
            onSelect={() => paywall.selectPlan(plan.id)}
          />
        ))}
      </View>
      <Button
        label={t(
          selectedPlan.trialDays > 0
            ? 'paywall.startTrial'
            : 'paywall.subscribe',
        )}
        isBusy={operation === 'purchase'}
        isDisabled={operation === 'restore'}
        onPress={() => paywall.startPurchase(selectedPlan.id)}
      />
      <PurchaseTerms plan={selectedPlan} />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // The heights match the loaded content, so that the screen does not move when the plans arrive.
    planSkeleton: {
      height: 63,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    termsSpacer: { height: 53 },
  });
