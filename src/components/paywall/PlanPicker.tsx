import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Theme } from '../../constants/theme';
import type { Paywall } from '../../hooks/usePaywall';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getYearlySavingsPercent } from '../../utils/planSavings';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { layoutStyles } from '../layoutStyles';
import { Spinner } from '../Spinner';
import { PlanOption } from './PlanOption';
import { PurchaseTerms } from './PurchaseTerms';

export function PlanPicker({ paywall }: { paywall: Paywall }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { plans, selectedPlan, operation } = paywall;

  if (operation === 'load') {
    return (
      <View style={styles.placeholder}>
        <Spinner />
        <AppText variant="detail" color="muted" isCentered>
          {t('paywall.loading')}
        </AppText>
      </View>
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
    // As high as the loaded content, so that the screen does not move when the plans arrive.
    placeholder: {
      height: 271,
      justifyContent: 'center',
      gap: SPACING.gap,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
  });
