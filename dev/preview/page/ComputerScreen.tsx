import { formatPairingCode } from '@unlatch/protocol';
import { memo, type ReactNode } from 'react';
import { renderSVG } from 'uqr';
import type { DevCompanionState } from '../../companion/devCompanionTypes';
import type { PanelCommand } from '../previewProtocol';
import { Button } from './Button';
import { Icon } from './Icon';
import { OUTCOME_LABELS, REQUEST_KINDS } from './requestLabels';

export interface ComputerProps {
  computer: DevCompanionState;
  sendCommand(command: PanelCommand): void;
}

interface ScreenLayoutProps {
  tone?: 'locked' | 'unlocked';
  figure: ReactNode;
  title: ReactNode;
  detail: string;
  children?: ReactNode;
}

function ScreenLayout(props: ScreenLayoutProps) {
  return (
    <div className="computer-screen" data-tone={props.tone}>
      {props.figure}
      <div>
        <h3>{props.title}</h3>
        <p>{props.detail}</p>
        {props.children}
      </div>
    </div>
  );
}

const QrCode = memo(({ text }: { text: string }) => (
  <img
    alt="Pairing QR code"
    src={`data:image/svg+xml,${encodeURIComponent(renderSVG(text, { border: 3 }))}`}
  />
));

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
  if (pairing?.confirmationCode) {
    return (
      <ScreenLayout
        figure={<Icon name="cellphone-link" />}
        title={<code>{pairing.confirmationCode.replace(/^.../, '$& ')}</code>}
        detail={`Does ${pairing.phoneName} show the same digits?`}
      >
        <Button
          label="Confirm"
          variant="primary"
          onClick={() => sendCommand({ type: 'confirmPairing' })}
        />
        <Button
          label="Reject"
          onClick={() => sendCommand({ type: 'rejectPairing' })}
        />
      </ScreenLayout>
    );
  }
  if (pairing) {
    return (
      <ScreenLayout
        figure={<QrCode text={pairing.uri} />}
        title={<code>{formatPairingCode(pairing.pairingCode)}</code>}
        detail="Scan it with the app, or type the code."
      >
        <Button
          label="Cancel"
          onClick={() => sendCommand({ type: 'rejectPairing' })}
        />
      </ScreenLayout>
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
