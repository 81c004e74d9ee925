import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../services/billingService';
import { AppText } from '../AppText';

export function PurchaseTerms({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const price = t(`paywall.price.${plan.id}`, { price: plan.displayPrice });
  return (
    <View style={styles.terms}>
      <AppText variant="label" isCentered>
        {plan.trialDays > 0
          ? t('paywall.trialTerms', { price, days: plan.trialDays })
          : price}
      </AppText>
      <AppText variant="caption" color="muted" isCentered>
        {t('paywall.renewalTerms')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ terms: { gap: 2 } });
