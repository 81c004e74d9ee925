import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CommandBlock } from '../../components/CommandBlock';
import { CompareView } from '../../components/pairing/CompareView';
import { ConnectingView } from '../../components/pairing/ConnectingView';
import { ManualEntryView } from '../../components/pairing/ManualEntryView';
import { NetworkComparison } from '../../components/pairing/NetworkComparison';
import { PairedView } from '../../components/pairing/PairedView';
import { FAILURE_PRESENTATIONS } from '../../components/pairing/pairingFailures';
import { PairingFailureView } from '../../components/pairing/PairingFailureView';
import { ScanView } from '../../components/pairing/ScanView';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useModeSelection } from '../../hooks/useModeSelection';
import type { ScreenProps } from '../../navigation/routes';
import { cancelPairing, pairDevice } from '../../store/thunks/pairingThunks';
import type { PairingTarget } from '../../types/pairing';
import { formatCompanionCommand } from '../../utils/companionCommands';
import { manualPairingFormSchema } from '../../validation/pairingInput';

/** Reads the pairing code, and shows each state of the attempt that follows. */
export function PairingScreen({ navigation, route }: ScreenProps<'Pairing'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { os, mode } = route.params;
  const pairing = useAppSelector(state => state.pairing);
  const [isManualEntry, setIsManualEntry] = useState(false);
  // The target contains the pairing code, so it stays out of Redux and the route parameters.
  const lastTarget = useRef<PairingTarget>(null);
  // The form outlives its view, so that the typed code is still there after a failed attempt.
  const manualForm = useForm({
    resolver: zodResolver(manualPairingFormSchema),
    defaultValues: { code: '', address: '' },
  });

  useEffect(() => () => dispatch(cancelPairing()), [dispatch]);

  function startPairing(target: PairingTarget) {
    lastTarget.current = target;
    void dispatch(pairDevice(target, mode));
  }

  const retryWithMode = useModeSelection(nextMode => {
    navigation.setParams({ mode: nextMode });
    if (lastTarget.current) {
      void dispatch(pairDevice(lastTarget.current, nextMode));
    }
  });

  switch (pairing.step) {
    case 'idle':
      return isManualEntry ? (
        <ManualEntryView
          form={manualForm}
          mode={mode}
          onTarget={startPairing}
          onScan={() => setIsManualEntry(false)}
        />
      ) : (
        <ScanView
          onTarget={startPairing}
          onManualEntry={() => setIsManualEntry(true)}
        />
      );
    case 'connecting':
      return (
        <ConnectingView
          mode={mode}
          onCancel={() => dispatch(cancelPairing())}
        />
      );
    case 'comparing':
      return <CompareView pairing={pairing} />;
    case 'paired':
      return (
        <PairedView
          deviceId={pairing.deviceId}
          hasDuplicateName={pairing.hasDuplicateName}
        />
      );
    case 'failed': {
      const { subcommand, alternativeMode } =
        FAILURE_PRESENTATIONS[pairing.failure];
      return (
        <PairingFailureView
          step="scan"
          failure={pairing.failure}
          onRetry={() => dispatch(cancelPairing())}
          extraButton={
            alternativeMode && (
              <Button
                variant="secondary"
                label={t(`pairing.useMode.${alternativeMode}`)}
                onPress={() => retryWithMode(alternativeMode)}
              />
            )
          }
        >
          {subcommand && (
            <CommandBlock command={formatCompanionCommand(os, subcommand)} />
          )}
          {pairing.failure === 'wrongNetwork' && (
            <NetworkComparison computerAddress={pairing.computerAddress} />
          )}
        </PairingFailureView>
      );
    }
  }
}
