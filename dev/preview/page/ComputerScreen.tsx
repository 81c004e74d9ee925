import type { DevCompanionState } from '../../companion/devCompanionTypes';
import type { PanelCommand } from '../previewProtocol';
import { Button } from './Button';
import { Icon } from './Icon';
import { PairingScreen } from './PairingScreen';
import { OUTCOME_LABELS, REQUEST_KINDS } from './requestLabels';
import { ScreenLayout } from './ScreenLayout';

export interface ComputerProps {
  computer: DevCompanionState;
  sendCommand(command: PanelCommand): void;
}

function describeRequests(computer: DevCompanionState): string {
  const { lastRequest, pendingRequestCount, phones } = computer;
  if (pendingRequestCount > 0) {
    return 'Waiting for approval on the phone…';
  }
  return lastRequest
    ? `${REQUEST_KINDS[lastRequest.kind].label}: ${OUTCOME_LABELS[lastRequest.outcome]}.`
    : `Paired with ${phones.map(phone => phone.phoneName).join(', ')}.`;
}

export function ComputerScreen({ computer, sendCommand }: ComputerProps) {
  const { pairing } = computer;
  if (!computer.isRunning) {
    return (
      <ScreenLayout
        figure={<Icon name="power" />}
        title="Off"
        detail="A Wake on LAN packet turns it on."
      >
        <Button
          label="Turn on"
          onClick={() => sendCommand({ type: 'powerOn' })}
        />
      </ScreenLayout>
    );
  }
  if (pairing) {
    return (
      <PairingScreen
        key={pairing.pairingCode}
        pairing={pairing}
        sendCommand={sendCommand}
      />
    );
  }
  if (computer.phones.length === 0) {
    return (
      <ScreenLayout
        figure={<Icon name="laptop" />}
        title="Not paired"
        detail="The Unlatch companion is installed and running."
      >
        <Button
          label="Run unlatch pair"
          variant="primary"
          onClick={() => sendCommand({ type: 'startPairing' })}
        />
      </ScreenLayout>
    );
  }
  return computer.isLocked ? (
    <ScreenLayout
      tone="locked"
      figure={<Icon name="lock-outline" />}
      title="Locked"
      detail={describeRequests(computer)}
    >
      <Button
        label="Type the password"
        onClick={() => sendCommand({ type: 'typePassword' })}
      />
    </ScreenLayout>
  ) : (
    <ScreenLayout
      tone="unlocked"
      figure={<Icon name="lock-open-variant-outline" />}
      title="Unlocked"
      detail={describeRequests(computer)}
    />
  );
}
