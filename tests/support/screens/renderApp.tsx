import { configure, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createFakeQrScanner } from '../../../dev/fakes/createFakeQrScanner';
import { createTestServices, type TestServices } from '../testServices';
import { WAIT_TIMEOUT_MS } from '../waitUntil';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

beforeEach(() => {
  // Real sockets update the store at any time, so updates cannot be confined to act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Starts the app cold on the phone `services`, and waits until it has left the loading screen. */
export async function renderApp(
  services = createTestServices(),
): Promise<TestServices> {
  const QrScanner = createFakeQrScanner(services.camera);
  render(<App services={{ ...services, QrScanner }} />);
  await screen.findAllByRole('heading');
  return services;
}

export async function closeApp(): Promise<void> {
  await screen.unmountAsync();
}

export async function restartApp(services: TestServices): Promise<void> {
  await closeApp();
  await renderApp(services);
}
