import type { RequestKind } from '@unlatch/protocol';
import { Button } from './Button';
import { ComputerScreen, type ComputerProps } from './ComputerScreen';
import { REQUEST_KINDS } from './requestLabels';

export function ComputerPanel({ computer, sendCommand }: ComputerProps) {
  const isPaired = computer.isRunning && computer.phones.length > 0;
  const sshHosts = computer.phones.flatMap(phone => phone.sshHosts);
  const hasSshPassword = sshHosts.some(({ hasPassword }) => hasPassword);
  const hostWithoutPassword = sshHosts.find(
    ({ hasPassword }) => !hasPassword,
  )?.host;

  return (
    <section className="card" aria-label="Dev computer">
      <header>
        <h2>Dev computer</h2>
        {isPaired && (
          <>
            <Button
              label="Run unlatch pair"
              icon="qrcode"
              variant="plain"
              onClick={() => sendCommand({ type: 'startPairing' })}
            />
            <Button
              label="Unpair"
              icon="link-variant-off"
              variant="plain"
              onClick={() => sendCommand({ type: 'unpairPhones' })}
            />
            <Button
              label="Turn off"
              icon="power"
              variant="plain"
              onClick={() => sendCommand({ type: 'powerOff' })}
            />
          </>
        )}
      </header>
      <ComputerScreen computer={computer} sendCommand={sendCommand} />
      <div className="request-grid" role="group" aria-label="Requests">
        {(Object.keys(REQUEST_KINDS) as RequestKind[]).map(kind => (
          <Button
            key={kind}
            {...REQUEST_KINDS[kind]}
            variant={kind === 'lock' ? 'primary' : undefined}
            disabled={!isPaired || (kind === 'ssh' && !hasSshPassword)}
            onClick={() => sendCommand({ type: 'raiseRequest', kind })}
          />
        ))}
        <Button
          label="Ctrl+Alt"
          icon="keyboard-outline"
          disabled={computer.pendingRequestCount === 0}
          onClick={() => sendCommand({ type: 'pressCancelHotkey' })}
        />
      </div>
      {isPaired && sshHosts.length === 0 && (
        <p className="note">
          To try SSH, open the computer on the phone and add a host.
        </p>
      )}
      {isPaired && hostWithoutPassword && (
        <Button
          label={`Run unlatch ssh set-password ${hostWithoutPassword}`}
          icon="key-outline"
          onClick={() =>
            sendCommand({ type: 'setSshPassword', host: hostWithoutPassword })
          }
        />
      )}
    </section>
  );
}
