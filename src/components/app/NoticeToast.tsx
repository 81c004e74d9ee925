import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../../constants/icons';
import {
  MAX_CONTENT_WIDTH,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
  type Tone,
} from '../../constants/theme';
import { useAppDispatch } from '../../hooks/redux';
import { useHaptic } from '../../hooks/useHaptic';
import { useTimeout } from '../../hooks/useTimeout';
import { noticeDismissed } from '../../store/slices/appSlice';
import type { Notice, NoticeCode } from '../../types/notice';
import { Banner } from '../Banner';

const TRANSIENT_DURATION_MS = 6_000;

interface NoticeAppearance {
  icon: IconName;
  tone?: Tone;
  action?: 'pair' | 'pairAgain' | 'editDevice';
  /** True if the notice reports no problem, and disappears by itself. */
  isTransient?: boolean;
}

const APPEARANCES: Record<NoticeCode, NoticeAppearance> = {
  awake: { icon: 'check-circle-outline', tone: 'success', isTransient: true },
  deviceRemoved: { icon: 'link-variant-off' },
  keyLost: { icon: 'key-alert-outline', action: 'pairAgain' },
  linkUnavailable: { icon: 'link-variant-off' },
  noCredential: { icon: 'lock-alert-outline' },
  noDevice: { icon: 'laptop', tone: 'primary', action: 'pair' },
  notLocked: {
    icon: 'lock-open-variant-outline',
    tone: 'primary',
    isTransient: true,
  },
  notReachable: { icon: 'cloud-off-outline' },
  notReachableOnNetwork: { icon: 'wifi-off' },
  pairingInterrupted: { icon: 'link-variant-off', action: 'pairAgain' },
  promptRequired: { icon: 'keyboard-return', tone: 'primary' },
  signedOut: { icon: 'cloud-off-outline' },
  storeUnreachable: { icon: 'store-alert-outline' },
  unpairedByComputer: { icon: 'link-variant-off' },
  wakeNeedsNetwork: { icon: 'wifi-off' },
  wakeNotConfigured: { icon: 'power', action: 'editDevice' },
  wakeSendFailed: { icon: 'power' },
  wakeTimedOut: { icon: 'power-sleep' },
};

export function NoticeToast({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { code, deviceId, deviceName } = notice;
  const { icon, tone, action, isTransient } = APPEARANCES[code];

  const dismissNotice = useCallback(
    () => dispatch(noticeDismissed()),
    [dispatch],
  );
  useTimeout(dismissNotice, isTransient ? TRANSIENT_DURATION_MS : null);
  useHaptic(tone === 'success' ? 'success' : 'warning');

  function runAction() {
    dismissNotice();
    if (action === 'editDevice' && deviceId !== undefined) {
      navigation.navigate('DeviceDetail', { deviceId });
    } else {
      navigation.navigate('PairingOptions', { deviceId }, { pop: true });
    }
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        {
          paddingTop: insets.top + SPACING.gap,
          paddingBottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.gap,
        },
      ]}
    >
      <Animated.View
        entering={FadeInDown}
        exiting={FadeOut}
        style={styles.toast}
      >
        <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
          <Banner
            icon={icon}
            tone={tone}
            title={t(`notices.${code}.title`, { name: deviceName })}
            message={t(`notices.${code}.message`, { name: deviceName })}
            action={
              action && {
                label: t(`notices.actions.${action}`),
                onPress: runAction,
              }
            }
            onDismiss={dismissNotice}
          />
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.gap,
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.2)',
  },
  scrollView: { flexGrow: 0, borderRadius: RADIUS.card },
});
