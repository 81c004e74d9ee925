import { systemClock } from '@unlatch/protocol';
import { App } from '../../../App';
import { DEFAULT_APP_TIMEOUTS } from '../../../src/constants/timeouts';
import type { AppServices } from '../../../src/services/appServices';
import type { CloudService } from '../../../src/services/cloudService';
import { gateCloudService } from '../../fakes/cloudGate';
import { createFakeQrScanner } from '../../fakes/createFakeQrScanner';
import { getFakeLinkUrl } from '../../fakes/createFakes';
import { gateTcpService, gateUdpService } from '../../fakes/networkGate';
import { nobleCrypto } from '../../web/nobleCrypto';
import { renderRoot } from '../../web/renderRoot';
import { bridgedTcpService, bridgedUdpService } from './bridgedSockets';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

// The parent page owns the fakes, so that they outlive the app as a phone's OS does.
const { fakes, cloudAddress } = window.parent.previewPhone;

async function loadCloud(): Promise<CloudService> {
  const { browserSessionPersistence } = await import('firebase/auth');
  const { createEmulatorCloudService } =
    await import('../../cloud/emulatorCloudService');
  const cloud = createEmulatorCloudService(cloudAddress, {
    persistence: browserSessionPersistence,
  });
  return gateCloudService(cloud, fakes.network);
}

const services: AppServices = {
  ...fakes,
  clock: systemClock,
  crypto: nobleCrypto,
  tcp: gateTcpService(bridgedTcpService, fakes.network),
  // The bridge shares its process with Metro, which blocks it during a rebuild.
  timeouts: { ...DEFAULT_APP_TIMEOUTS, connectTimeoutMs: 15_000 },
  udp: gateUdpService(bridgedUdpService, fakes.network),
  QrScanner: createFakeQrScanner(fakes.camera),
  getLinkUrl: getFakeLinkUrl,
  loadCloud,
  onUncaughtError: listener => fakes.uncaughtErrors.subscribe(listener),
};

suppressClickAfterDrag();
const root = renderRoot(<App services={services} />);
window.addEventListener('error', ({ error }) =>
  fakes.uncaughtErrors.emit(error),
);
// Unmounting removes the app's listeners from the parent's fakes.
window.addEventListener('pagehide', () => root.unmount());
