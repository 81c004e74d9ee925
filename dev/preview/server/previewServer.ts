import { WAKE_ON_LAN_PORT } from '@unlatch/protocol';
import type { UdpService } from '../../../src/services/udpService';
import type { DevCloud } from '../../cloud/startDevCloud';
import type { DevCompanion } from '../../companion/devCompanionTypes';
import { createNodeTcpService } from '../../node/nodeTcpService';
import { createNodeUdpService } from '../../node/nodeUdpService';
import type { WebPage, WebServer } from '../../web/webServer';
import {
  APP_PAGE_PATH,
  CONTROL_SOCKET_PATH,
  TCP_BRIDGE_PATH,
  UDP_BRIDGE_PATH,
} from '../previewProtocol';
import { createControlSocket } from './controlSocket';
import { createTcpBridge, createUdpBridge } from './socketBridge';
import { routeWebSockets } from './webSocketRouter';

export const PREVIEW_PAGES: WebPage[] = [
  {
    urlPath: '/',
    entryModule: 'dev/preview/page/main',
    stylesheetFiles: ['page', 'phone', 'computer'].map(
      name => `dev/preview/page/styles/${name}.css`,
    ),
  },
  { urlPath: APP_PAGE_PATH, entryModule: 'dev/preview/app/main' },
];

/** Stands in for the computer's network card, because listening on UDP port 9 requires root. */
function createWakingUdpService(companion: DevCompanion): UdpService {
  const udp = createNodeUdpService();
  return {
    async sendBroadcast(payload, address, port) {
      await udp.sendBroadcast(payload, address, port);
      if (port === WAKE_ON_LAN_PORT && !companion.getState().isRunning) {
        await companion.restart();
      }
    },
  };
}

/** Returns the function that closes the preview's WebSockets. */
export function servePreviewSockets(
  { httpServer, origin }: WebServer,
  companion: DevCompanion,
  cloud: DevCloud,
): () => void {
  return routeWebSockets(httpServer, origin, {
    [CONTROL_SOCKET_PATH]: createControlSocket(companion, cloud),
    [TCP_BRIDGE_PATH]: createTcpBridge(createNodeTcpService()),
    [UDP_BRIDGE_PATH]: createUdpBridge(createWakingUdpService(companion)),
  });
}
