import { formatPairingCode } from '@unlatch/protocol';
import { memo, useState } from 'react';
import { renderSVG } from 'uqr';
import type { DevCompanionState } from '../../companion/devCompanionTypes';
import type { PanelCommand } from '../previewProtocol';
import { Button } from './Button';
import { Icon } from './Icon';
import { ScreenLayout } from './ScreenLayout';

interface PairingScreenProps {
  pairing: NonNullable<DevCompanionState['pairing']>;
  sendCommand(command: PanelCommand): void;
}

const QrCode = memo(({ text }: { text: string }) => (
  <img
    alt="Pairing QR code"
    src={`data:image/svg+xml,${encodeURIComponent(renderSVG(text, { border: 3 }))}`}
  />
));

export function PairingScreen({ pairing, sendCommand }: PairingScreenProps) {
  const [isConfirmed, setIsConfirmed] = useState(false);
  const { confirmationCode, pairingCode, phoneName, uri } = pairing;
  const cancelButton = (
    <Button
      label="Cancel"
      onClick={() => sendCommand({ type: 'rejectPairing' })}
    />
  );

  function confirmPairing() {
    setIsConfirmed(true);
    sendCommand({ type: 'confirmPairing' });
  }

  if (confirmationCode === null) {
    return (
      <ScreenLayout
        figure={<QrCode text={uri} />}
        title={<code>{formatPairingCode(pairingCode)}</code>}
        detail="Scan it with the app, or type the code."
      >
        {cancelButton}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      figure={<Icon name="cellphone-link" />}
      title={
        <code>
          {confirmationCode.slice(0, 3)} {confirmationCode.slice(3)}
        </code>
      }
      detail={
        isConfirmed
          ? `Now confirm on ${phoneName}.`
          : `Does ${phoneName} show the same digits?`
      }
    >
      <Button
        label={isConfirmed ? 'Confirmed' : 'Confirm'}
        variant="primary"
        disabled={isConfirmed}
        onClick={confirmPairing}
      />
      {cancelButton}
    </ScreenLayout>
  );
}
