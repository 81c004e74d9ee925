import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OS_ICONS } from '../../constants/icons';
import { useAppDispatch } from '../../hooks/redux';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import type { PairingState } from '../../store/slices/pairingSlice';
import {
  cancelPairing,
  confirmPairing,
  rejectPairing,
} from '../../store/thunks/pairingThunks';
import { Button } from '../Button';
import { CountdownText } from '../CountdownText';
import { IconBadge } from '../IconBadge';
import { IconLabel } from '../IconLabel';
import { StatusMessage } from '../StatusMessage';
import { ConfirmationCode } from './ConfirmationCode';
import { PairingLayout } from './PairingLayout';

export function CompareView({
  pairing,
}: {
  pairing: Extract<PairingState, { step: 'comparing' }>;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { computerName, os, confirmationCode, deadlineMs, isConfirmed } =
    pairing;
  const { isCompact } = useLayoutMetrics();
  const phase = isConfirmed ? 'confirmed' : 'compare';

  return (
    <PairingLayout
      step="compare"
      isCentered
      footer={
        <>
          <Button
            label={t(`pairing.${phase}.accept`)}
            isBusy={isConfirmed}
            onPress={() => dispatch(confirmPairing())}
          />
          <Button
            variant="secondary"
            label={t(`pairing.${phase}.decline`)}
            onPress={() =>
              dispatch(isConfirmed ? cancelPairing() : rejectPairing())
            }
          />
        </>
      }
    >
      <StatusMessage
        graphic={!isCompact && <IconBadge size="hero" icon={OS_ICONS[os]} />}
        title={t(`pairing.${phase}.title`)}
        message={t(`pairing.${phase}.message`, { name: computerName })}
      />
      <ConfirmationCode code={confirmationCode} />
      <View style={styles.countdown}>
        <IconLabel icon="timer-outline">
          <CountdownText deadlineMs={deadlineMs} />
        </IconLabel>
      </View>
    </PairingLayout>
  );
}

const styles = StyleSheet.create({ countdown: { alignItems: 'center' } });
