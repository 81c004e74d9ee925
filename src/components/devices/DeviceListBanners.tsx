import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useDevice } from '../../hooks/useDevice';
import type { RootState } from '../../store/rootReducer';
import {
  selectIsCloudOffline,
  selectNeedsSignIn,
} from '../../store/selectors/cloudSelectors';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import { unlockNow } from '../../store/thunks/unlockNowThunks';
import { Banner } from '../Banner';

type NetworkProblem = 'offline' | 'cloudOffline' | 'cellular';

const PROBLEM_ICONS: Record<NetworkProblem, IconName> = {
  offline: 'wifi-off',
  cloudOffline: 'cloud-off-outline',
  cellular: 'signal',
};

function selectNetworkProblem(state: RootState): NetworkProblem | null {
  const { type } = state.connections.network;
  if (type === 'none') {
    return 'offline';
  }
  if (selectIsCloudOffline(state)) {
    return 'cloudOffline';
  }
  const hasOfflineWifiDevice = state.devices.some(
    ({ id, mode }) => mode === 'wifi' && !selectIsOnline(state, id),
  );
  return type === 'cellular' && hasOfflineWifiDevice ? 'cellular' : null;
}

/** The device of the oldest pending request, after the owner has closed the sheet. */
function selectWaitingDeviceId({ sheet }: RootState): string | undefined {
  return sheet.content ? undefined : sheet.queue[0]?.deviceId;
}

export function DeviceListBanners() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const networkProblem = useAppSelector(selectNetworkProblem);
  const waitingDevice = useDevice(useAppSelector(selectWaitingDeviceId));
  const needsSignIn = useAppSelector(selectNeedsSignIn);
  if (!networkProblem && !waitingDevice && !needsSignIn) {
    return null;
  }

  return (
    <View style={styles.banners}>
      {waitingDevice && (
        <Banner
          tone="primary"
          icon="timer-outline"
          title={t('devices.waiting.title')}
          message={t('devices.waiting.message', { name: waitingDevice.name })}
          action={{
            label: t('devices.waiting.action'),
            onPress: () => dispatch(unlockNow(waitingDevice.id)),
          }}
        />
      )}
      {needsSignIn && (
        <Banner
          icon="cloud-lock-outline"
          title={t('devices.signedOut.title')}
          message={t('devices.signedOut.message')}
          action={{
            label: t('devices.signedOut.action'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      {networkProblem && (
        <Banner
          tone={networkProblem === 'cellular' ? 'muted' : 'warning'}
          icon={PROBLEM_ICONS[networkProblem]}
          title={t(`devices.${networkProblem}.title`)}
          message={t(`devices.${networkProblem}.message`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.gap, marginBottom: SPACING.gap },
});
