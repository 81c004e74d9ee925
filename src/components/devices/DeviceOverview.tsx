import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { usePairAgainAction } from '../../hooks/usePairAgainAction';
import type { ProbeResult } from '../../services/companion/companionClient';
import {
  selectConnection,
  selectIsKeyLost,
} from '../../store/selectors/deviceSelectors';
import { noticeDismissed } from '../../store/slices/appSlice';
import { testConnection } from '../../store/thunks/connectionThunks';
import type { Device } from '../../types/device';
import { formatCompanionCommand } from '../../utils/companionCommands';
import { Banner } from '../Banner';
import { CommandBlock } from '../CommandBlock';
import { ListGroup } from '../ListGroup';
import { Section } from '../Section';
import { ActionTile } from './ActionTile';
import { ConnectionTestResult } from './ConnectionTestResult';
import { DeviceSummary } from './DeviceSummary';

/** The top of Device detail: status, actions, and the problems that need the owner's attention. */
export function DeviceOverview({ device }: { device: Device }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isStartingUnlock, isWaking } = useAppSelector(state =>
    selectConnection(state, device.id),
  );
  const isKeyLost = useAppSelector(state => selectIsKeyLost(state, device.id));
  const { startUnlock, startWake } = useDeviceActions(device.id);
  const pairAgainAction = usePairAgainAction(device.id);
  const [isTesting, setIsTesting] = useState(false);
  const [testResult, setTestResult] = useState<ProbeResult | null>(null);

  async function runConnectionTest() {
    dispatch(noticeDismissed());
    setIsTesting(true);
    setTestResult(null);
    setTestResult(await dispatch(testConnection(device.id)));
    setIsTesting(false);
  }

  function runAction(startAction: () => void) {
    // An earlier test result could contradict the result of this action.
    setTestResult(null);
    startAction();
  }

  return (
    <Section>
      <ListGroup accessible>
        <DeviceSummary device={device} />
      </ListGroup>
      <View style={styles.tiles}>
        <ActionTile
          icon="lock-open-variant-outline"
          label={t('common.unlockNow')}
          isBusy={isStartingUnlock}
          onPress={() => runAction(startUnlock)}
        />
        <ActionTile
          icon="power"
          label={t('common.wake')}
          isBusy={isWaking}
          onPress={() => runAction(startWake)}
        />
        <ActionTile
          icon="pulse"
          label={t('deviceDetail.test.action')}
          isBusy={isTesting}
          onPress={runConnectionTest}
        />
      </View>
      {testResult && (
        <ConnectionTestResult
          device={device}
          result={testResult}
          onDismiss={() => setTestResult(null)}
        />
      )}
      {isKeyLost && (
        <Banner
          icon="key-alert-outline"
          title={t('deviceDetail.keyLost.title')}
          message={t('deviceDetail.keyLost.message')}
          action={pairAgainAction}
        />
      )}
      {device.isPasswordStale && !isKeyLost && (
        <Banner
          icon="lock-alert-outline"
          title={t('deviceDetail.passwordStale.title')}
          message={t(
            device.os === 'windows'
              ? 'deviceDetail.passwordStale.windowsMessage'
              : 'deviceDetail.passwordStale.message',
          )}
        >
          <CommandBlock
            command={formatCompanionCommand(device.os, 'set-password')}
          />
        </Banner>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.gap },
});
