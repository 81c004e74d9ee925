import { useNavigation } from '@react-navigation/native';
import { MAX_DEVICE_COUNT } from '@unlatch/protocol';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/redux';
import { useHaptic } from '../../hooks/useHaptic';
import { useSensorName } from '../../hooks/useSensorName';
import { SHOW_DEVICES_ACTION } from '../../navigation/routes';
import { paywallOpened } from '../../store/slices/appSlice';
import type { PairingFailure } from '../../types/pairing';
import { Button } from '../Button';
import { IconBadge } from '../IconBadge';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { StatusMessage } from '../StatusMessage';
import { FAILURE_PRESENTATIONS } from './pairingFailures';
import { PairingLayout, type PairingStep } from './PairingLayout';

interface PairingFailureViewProps extends PropsWithChildren {
  step: PairingStep;
  failure: PairingFailure;
  onRetry(): void;
  /** Rendered below Try again. */
  extraButton?: ReactNode;
}

export function PairingFailureView({
  step,
  failure,
  onRetry,
  extraButton,
  children,
}: PairingFailureViewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const values = { sensor: useSensorName(), limit: MAX_DEVICE_COUNT };
  const { icon, destination } = FAILURE_PRESENTATIONS[failure];
  useHaptic('error');

  return (
    <PairingLayout
      step={step}
      isCentered
      footer={
        <>
          {destination === 'systemSettings' && <OpenSettingsButton />}
          {destination === 'paywall' && (
            <Button
              label={t('common.seePlans')}
              onPress={() => dispatch(paywallOpened())}
            />
          )}
          {destination === 'devices' ? (
            <Button
              label={t('pairing.showDevices')}
              onPress={() => navigation.dispatch(SHOW_DEVICES_ACTION)}
            />
          ) : (
            <Button
              variant={destination ? 'secondary' : 'primary'}
              label={t('common.tryAgain')}
              onPress={onRetry}
            />
          )}
          {extraButton}
        </>
      }
    >
      <StatusMessage
        graphic={<IconBadge size="hero" tone="warning" icon={icon} />}
        title={t(`pairing.failures.${failure}.title`, values)}
        message={t(`pairing.failures.${failure}.message`, values)}
      />
      {children}
    </PairingLayout>
  );
}
