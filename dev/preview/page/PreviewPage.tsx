import { useEffect, useReducer } from 'react';
import { ComputerPanel } from './ComputerPanel';
import { getNextStep } from './getNextStep';
import { Icon } from './Icon';
import { PhoneFrame } from './PhoneFrame';
import { PhonePanel } from './PhonePanel';
import type { PreviewPhone } from './previewPhone';
import type { ServerConnection } from './serverConnection';

const POLL_INTERVAL_MS = 100;

interface PreviewPageProps {
  connection: ServerConnection;
  phone: PreviewPhone;
}

export function PreviewPage({ connection, phone }: PreviewPageProps) {
  // The app mutates the fakes, which emit no change events, so the page polls them.
  const [, rerenderPage] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerenderPage, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (!connection.state) {
    return null;
  }
  const { computer, lastMail } = connection.state;
  const errorMessage = connection.isClosed
    ? 'The dev server has stopped. Run “npm run dev” again, then reload this page.'
    : connection.commandError;

  return (
    <main className="page" onChange={rerenderPage}>
      <PhoneFrame phone={phone} />
      <div className="panels">
        <header className="page-header">
          <h1>Unlatch</h1>
          <p>The real app and companion, on a simulated phone and computer</p>
        </header>
        {errorMessage ? (
          <p className="banner" role="alert">
            <Icon name="alert-circle-outline" />
            {errorMessage}
          </p>
        ) : (
          <p className="banner" role="status" aria-label="Next step">
            <Icon name="arrow-right-circle-outline" />
            {getNextStep(computer, phone)}
          </p>
        )}
        <ComputerPanel
          computer={computer}
          sendCommand={command => connection.sendCommand(command)}
        />
        <PhonePanel phone={phone} />
        <section className="card mail" aria-label="Mail">
          <Icon name="email-outline" />
          {lastMail ? (
            <p>
              Sign-in code for {lastMail.to}: <code>{lastMail.code}</code>
            </p>
          ) : (
            <p>
              Cloud sign-in accepts any e-mail address. Its code appears here.
            </p>
          )}
        </section>
      </div>
    </main>
  );
}
