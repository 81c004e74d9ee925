import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useHaptic } from '../../hooks/useHaptic';
import { usePairAgainAction } from '../../hooks/usePairAgainAction';
import type { ProbeResult } from '../../services/companion/companionClient';
import type { ConnectionFailure } from '../../types/connection';
import type { Device } from '../../types/device';
import { formatCompanionCommand } from '../../utils/companionCommands';
import { Banner, type BannerAction } from '../Banner';
import { CommandBlock } from '../CommandBlock';

interface ConnectionTestResultProps {
  device: Device;
  result: ProbeResult;
  onDismiss(): void;
}

export function ConnectionTestResult({
  device,
  result,
  onDismiss,
}: ConnectionTestResultProps) {
  const { t } = useTranslation();
  const { phone } = useServices();
  const pairAgainAction = usePairAgainAction(device.id);
  useHaptic(result.status === 'reachable' ? 'success' : 'error');

  if (result.status === 'reachable') {
    return (
      <Banner
        tone="success"
        icon="check-circle-outline"
        title={t('deviceDetail.test.reachable.title')}
        message={t('deviceDetail.test.reachable.message', {
          mode: t(`common.mode.${result.channel}`),
          milliseconds: Math.ceil(result.roundTripMs),
        })}
        onDismiss={onDismiss}
      />
    );
  }

  const { failure } = result;
  const actions: Partial<Record<ConnectionFailure, BannerAction>> = {
    notPaired: pairAgainAction,
    localNetworkDenied: {
      label: t('common.openSettings'),
      onPress: () => phone.openSystemSettings(),
    },
  };
  return (
    <Banner
      title={t(`deviceDetail.test.${failure}.title`)}
      message={t(`deviceDetail.test.${failure}.message`)}
      action={actions[failure]}
      onDismiss={onDismiss}
    >
      {(failure === 'refused' || failure === 'timeout') && (
        <CommandBlock command={formatCompanionCommand(device.os, 'doctor')} />
      )}
    </Banner>
  );
}
