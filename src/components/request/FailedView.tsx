import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { useAppDispatch } from '../../hooks/redux';
import { useHaptic } from '../../hooks/useHaptic';
import { usePairAgainAction } from '../../hooks/usePairAgainAction';
import { useSensorName } from '../../hooks/useSensorName';
import { dismissSheet } from '../../store/thunks/sheetThunks';
import type { RequestFailure } from '../../types/unlockRequest';
import {
  formatCompanionCommand,
  formatSshPasswordCommand,
} from '../../utils/companionCommands';
import { Button } from '../Button';
import { CommandBlock } from '../CommandBlock';
import { IconBadge } from '../IconBadge';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { StatusMessage } from '../StatusMessage';
import { DismissButton } from './DismissButton';
import type { RequestViewProps } from './requestViewProps';
import { SheetLayout } from './SheetLayout';

const FAILURE_ICONS: Record<RequestFailure, IconName> = {
  biometricsLockedOut: 'account-lock-outline',
  biometricsUnavailable: 'shield-alert-outline',
  keyLost: 'key-alert-outline',
  noCredential: 'lock-alert-outline',
  noEntitlement: 'star-four-points-outline',
  unconfirmed: 'lan-disconnect',
};

export function FailedView({ request, device, sshHost }: RequestViewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pairAgainAction = usePairAgainAction(device.id);
  const values = { name: device.name, sensor: useSensorName() };
  const failure = request.failure ?? 'unconfirmed';
  useHaptic('error');

  function openPairing() {
    dispatch(dismissSheet());
    pairAgainAction.onPress();
  }

  return (
    <SheetLayout
      footer={
        <>
          {failure === 'keyLost' && (
            <Button label={pairAgainAction.label} onPress={openPairing} />
          )}
          {failure === 'biometricsUnavailable' && <OpenSettingsButton />}
          <DismissButton label={t('common.close')} />
        </>
      }
    >
      <StatusMessage
        graphic={
          <IconBadge size="hero" tone="danger" icon={FAILURE_ICONS[failure]} />
        }
        title={t(`request.failures.${failure}.title`, values)}
        message={t(`request.failures.${failure}.message`, values)}
      />
      {failure === 'noCredential' && (
        <CommandBlock
          command={
            sshHost
              ? formatSshPasswordCommand(sshHost)
              : formatCompanionCommand(device.os, 'set-password')
          }
        />
      )}
    </SheetLayout>
  );
}
