import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { PaywallIntro } from '../../components/paywall/PaywallIntro';
import { PlanPicker } from '../../components/paywall/PlanPicker';
import { StackScreen } from '../../components/StackScreen';
import { TextButton } from '../../components/TextButton';
import type { IconName } from '../../constants/icons';
import { SPACING, type Tone } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/redux';
import { useOverlay } from '../../hooks/useOverlay';
import { usePaywall, type PaywallOutcome } from '../../hooks/usePaywall';
import { paywallClosed } from '../../store/slices/appSlice';
import { openLink } from '../../store/thunks/linkThunks';

const OUTCOME_APPEARANCES: Record<
  PaywallOutcome,
  { tone: Tone; icon: IconName }
> = {
  cancelled: { tone: 'muted', icon: 'information-outline' },
  nothingToRestore: { tone: 'muted', icon: 'information-outline' },
  pending: { tone: 'primary', icon: 'clock-outline' },
  refused: { tone: 'danger', icon: 'credit-card-off-outline' },
  unreachable: { tone: 'warning', icon: 'store-alert-outline' },
};

/** Covers the navigator instead of replacing it, so that unsaved edits below it survive. */
export function PaywallScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const paywall = usePaywall();
  const { operation, outcome } = paywall;
  const closePaywall = useCallback(() => dispatch(paywallClosed()), [dispatch]);
  useOverlay(closePaywall);

  return (
    <View onAccessibilityEscape={closePaywall} style={StyleSheet.absoluteFill}>
      <StackScreen hasHeader={false}>
        {/* The outcome takes the space of the feature list, so that the buttons stay on screen. */}
        <PaywallIntro hasFeatureList={!outcome || !paywall.selectedPlan} />
        <View style={layoutStyles.stack}>
          {outcome && (
            <Banner
              {...OUTCOME_APPEARANCES[outcome]}
              title={t(`paywall.outcomes.${outcome}.title`)}
              message={t(`paywall.outcomes.${outcome}.message`)}
            />
          )}
          <PlanPicker paywall={paywall} />
          <View style={[layoutStyles.linkRow, styles.links]}>
            <TextButton
              label={t(
                operation === 'restore'
                  ? 'paywall.restoring'
                  : 'paywall.restore',
              )}
              isDisabled={operation !== null}
              onPress={paywall.startRestore}
            />
            <TextButton
              role="link"
              label={t('paywall.terms')}
              onPress={() => dispatch(openLink('terms'))}
            />
            <TextButton
              role="link"
              label={t('paywall.privacy')}
              onPress={() => dispatch(openLink('privacy'))}
            />
          </View>
        </View>
      </StackScreen>
      <View
        style={[
          styles.closeButton,
          {
            top: insets.top + SPACING.tiny,
            right: insets.right + SPACING.card,
          },
        ]}
      >
        <IconButton
          variant="secondary"
          icon="close"
          label={t('common.close')}
          onPress={closePaywall}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -SPACING.small },
  closeButton: { position: 'absolute' },
});
