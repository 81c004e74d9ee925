import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { requestPermission } from '../../store/thunks/phoneStatusThunks';
import type { PairingTarget } from '../../types/pairing';
import {
  parseScannedText,
  type ScanResult,
} from '../../validation/pairingInput';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconBadge } from '../IconBadge';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { Section } from '../Section';
import { StatusMessage } from '../StatusMessage';
import { PairingLayout } from './PairingLayout';
import { StepHeading } from './StepHeading';
import { Viewfinder } from './Viewfinder';

interface ScanViewProps {
  onTarget(target: PairingTarget): void;
  onManualEntry(): void;
}

export function ScanView({ onTarget, onManualEntry }: ScanViewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { QrScanner, phone } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(state => state.app.isForeground);
  const hasPermission = useAppSelector(
    state => state.app.permissions.camera === 'granted',
  );
  const [isPermissionDecided, setIsPermissionDecided] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [scanProblem, setScanProblem] = useState<Exclude<
    ScanResult['status'],
    'valid'
  > | null>(null);
  // The scanner reports one code many times, and a second attempt would abort the first.
  const hasTarget = useRef(false);

  useEffect(() => {
    dispatch(requestPermission('camera')).then(
      () => setIsPermissionDecided(true),
      () => setHasCameraFailed(true),
    );
  }, [dispatch]);

  function handleScan(text: string) {
    const scan = parseScannedText(text);
    if (scan.status !== 'valid') {
      setScanProblem(scan.status);
    } else if (!hasTarget.current) {
      hasTarget.current = true;
      phone.triggerHaptic('selection');
      onTarget(scan.target);
    }
  }

  if (hasCameraFailed) {
    return <CameraProblemView problem="failed" onManualEntry={onManualEntry} />;
  }
  if (isPermissionDecided && !hasPermission) {
    return <CameraProblemView problem="denied" onManualEntry={onManualEntry} />;
  }
  return (
    <PairingLayout
      step="scan"
      footer={
        <Button
          variant="secondary"
          icon="keyboard-outline"
          label={t('pairing.scan.enterManually')}
          onPress={onManualEntry}
        />
      }
    >
      <StepHeading
        title={t('pairing.scan.title')}
        message={t('pairing.scan.message')}
      />
      <Section>
        <Viewfinder>
          {hasPermission && isFocused && isForeground && (
            <QrScanner
              onScan={handleScan}
              onError={() => setHasCameraFailed(true)}
            />
          )}
        </Viewfinder>
        {scanProblem && (
          <Banner
            icon="qrcode-remove"
            title={t(`pairing.failures.${scanProblem}.title`)}
            message={t(`pairing.failures.${scanProblem}.message`)}
          />
        )}
      </Section>
    </PairingLayout>
  );
}

function CameraProblemView({
  problem,
  onManualEntry,
}: {
  problem: 'denied' | 'failed';
  onManualEntry(): void;
}) {
  const { t } = useTranslation();
  return (
    <PairingLayout
      step="scan"
      isCentered
      footer={
        <>
          <Button
            icon="keyboard-outline"
            label={t('pairing.scan.enterManually')}
            onPress={onManualEntry}
          />
          {problem === 'denied' && <OpenSettingsButton variant="secondary" />}
        </>
      }
    >
      <StatusMessage
        graphic={
          <IconBadge size="hero" tone="warning" icon="camera-off-outline" />
        }
        title={t(`pairing.camera.${problem}.title`)}
        message={t(`pairing.camera.${problem}.message`)}
      />
    </PairingLayout>
  );
}
