import { systemClock } from '@unlatch/protocol';
import { nodeCrypto } from '../../companion/src/nodeCrypto';
import { DEFAULT_APP_TIMEOUTS } from '../../src/constants/timeouts';
import type { AppServices } from '../../src/services/appServices';
import { CloudError } from '../../src/services/cloudService';
import { createFakes, getFakeLinkUrl, type Fakes } from '../fakes/createFakes';
import { gateTcpService, gateUdpService } from '../fakes/networkGate';
import { createNodeTcpService } from './nodeTcpService';
import { createNodeUdpService } from './nodeUdpService';

export type FakeServices = Omit<AppServices, keyof Fakes> & Fakes;

/**
 * Returns the services of a phone on Wi-Fi with an active trial, real cryptography and real
 * loopback sockets. `tcp` and `udp`, overridden or not, follow the state of `network`.
 */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  const {
    clock = systemClock,
    tcp = createNodeTcpService(),
    udp = createNodeUdpService(),
  } = overrides;
  const fakes = createFakes(clock, overrides.network);
  fakes.billing.activateSubscription('trial');

  const services: FakeServices = {
    ...fakes,
    clock,
    crypto: nodeCrypto,
    timeouts: DEFAULT_APP_TIMEOUTS,
    QrScanner: () => null,
    getLinkUrl: getFakeLinkUrl,
    loadCloud: () =>
      Promise.reject(
        new CloudError('unreachable', 'overrides.loadCloud is not set'),
      ),
    onUncaughtError: listener => services.uncaughtErrors.subscribe(listener),
    ...overrides,
    tcp: gateTcpService(tcp, fakes.network),
    udp: gateUdpService(udp, fakes.network),
  };
  return services;
}
