import type { ConnectionMode, OperatingSystem } from '@unlatch/protocol';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PairingFailureView } from '../../components/pairing/PairingFailureView';
import { PairingLayout } from '../../components/pairing/PairingLayout';
import { StepHeading } from '../../components/pairing/StepHeading';
import { RadioList } from '../../components/RadioList';
import { Section } from '../../components/Section';
import { OS_ICONS } from '../../constants/icons';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useDevice } from '../../hooks/useDevice';
import { useModeOptions } from '../../hooks/useModeOptions';
import { useModeSelection } from '../../hooks/useModeSelection';
import type { ScreenProps } from '../../navigation/routes';
import {
  cancelPairing,
  checkPairingPreconditions,
} from '../../store/thunks/pairingThunks';
import type { PairingFailure } from '../../types/pairing';

const OPERATING_SYSTEMS: OperatingSystem[] = ['windows', 'macos', 'linux'];

export function PairingOptionsScreen({
  navigation,
  route,
}: ScreenProps<'PairingOptions'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const existingDevice = useDevice(route.params.deviceId);
  const isPairingAgain = existingDevice !== undefined;
  const isForeground = useAppSelector(state => state.app.isForeground);
  const [failure, setFailure] = useState<PairingFailure | null>(null);
  const [os, setOs] = useState(existingDevice?.os ?? 'windows');
  const [mode, setMode] = useState<ConnectionMode>(
    existingDevice?.mode ?? 'wifi',
  );
  const modeOptions = useModeOptions();
  const selectMode = useModeSelection(setMode);

  const checkPreconditions = useCallback(async () => {
    dispatch(cancelPairing());
    setFailure(await dispatch(checkPairingPreconditions(isPairingAgain)));
  }, [dispatch, isPairingAgain]);

  // The check repeats when the owner returns from the system settings.
  useEffect(() => {
    if (isForeground && navigation.isFocused()) {
      void checkPreconditions();
    }
  }, [checkPreconditions, isForeground, navigation]);

  if (failure) {
    return (
      <PairingFailureView
        step="options"
        failure={failure}
        onRetry={checkPreconditions}
      />
    );
  }
  return (
    <PairingLayout
      step="options"
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('PairingInstall', { os, mode })}
        />
      }
    >
      <StepHeading
        title={t('pairing.options.title')}
        message={t('pairing.options.message')}
      />
      <RadioList
        label={t('pairing.options.system')}
        options={OPERATING_SYSTEMS.map(value => ({
          value,
          icon: OS_ICONS[value],
          label: t(`common.os.${value}`),
        }))}
        value={os}
        onChange={setOs}
      />
      <Section title={t('common.connection')}>
        <RadioList
          label={t('common.connection')}
          options={modeOptions}
          value={mode}
          onChange={selectMode}
        />
      </Section>
    </PairingLayout>
  );
}
