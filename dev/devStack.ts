import { DEFAULT_LAN_PORT } from '@unlatch/protocol';
import path from 'node:path';
import { systemNetwork } from '../companion/src/network/systemNetwork';
import {
  FIXED_CLOUD_PORTS,
  formatCloudAddress,
  parseCloudAddress,
} from './cloud/cloudAddress';
import { createEmulatorRelayConnector } from './cloud/emulatorRelay';
import { LOOPBACK_HOST } from './cloud/ports';
import { startDevCloud, type DevCloudOptions } from './cloud/startDevCloud';
import type { DevCompanionOptions } from './companion/devCompanionTypes';
import { startDevCompanion } from './companion/startDevCompanion';
import {
  PREVIEW_PAGES,
  servePreviewSockets,
} from './preview/server/previewServer';
import { PROJECT_ROOT } from './web/metroConfig';
import { startWebServer } from './web/webServer';

const LAN_CLOUD_OPTIONS: DevCloudOptions = {
  host: '0.0.0.0',
  ports: FIXED_CLOUD_PORTS,
};

/** A real phone keeps its pairing between runs. The port leaves the default one to an installed companion. */
const LAN_COMPANION_OPTIONS: DevCompanionOptions = {
  network: systemNetwork,
  port: DEFAULT_LAN_PORT + 1,
  stateDirectory: path.join(PROJECT_ROOT, 'build', 'lan-companion'),
};

export interface DevStackOptions {
  previewPort: number;
  /** Opens the companion and the emulators to the local network. The preview stays on loopback. */
  isLan: boolean;
  signal: AbortSignal;
}

/** The preview, the Firebase emulators, the SMTP server and the dev companion. */
export class DevStack {
  private readonly cleanups: Array<() => unknown> = [];

  /** Resolves the preview's URL. After a rejection, `stopServers` stops the servers that did start. */
  async startServers({
    previewPort,
    isLan,
    signal,
  }: DevStackOptions): Promise<string> {
    const webServer = await startWebServer(previewPort, PREVIEW_PAGES);
    this.cleanups.push(webServer.stop);

    // Metro bundles while the emulators start. A failure is reported at the `await` below.
    const pageBuild = webServer.buildPages(signal);
    pageBuild.catch(() => {});

    const cloud = await startDevCloud({
      signal,
      ...(isLan && LAN_CLOUD_OPTIONS),
    });
    this.cleanups.push(cloud.stop);
    const address = formatCloudAddress({
      ...parseCloudAddress(cloud.address),
      host: LOOPBACK_HOST,
    });

    const companion = await startDevCompanion({
      connectRelay: createEmulatorRelayConnector(address),
      ...(isLan && LAN_COMPANION_OPTIONS),
    });
    this.cleanups.push(() => companion.dispose());
    this.cleanups.push(
      servePreviewSockets(webServer, companion, { ...cloud, address }),
    );

    await pageBuild;
    return webServer.origin;
  }

  async stopServers(): Promise<void> {
    for (const cleanup of this.cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }
}
