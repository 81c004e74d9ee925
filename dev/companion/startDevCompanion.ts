import { DEFAULT_TIMEOUTS, systemClock } from '@unlatch/protocol';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEFAULT_FLOOD_LIMITS } from '../../companion/src/core/dependencies';
import { startDaemon } from '../../companion/src/daemon';
import { nodeCrypto } from '../../companion/src/nodeCrypto';
import type { DevCompanion, DevCompanionOptions } from './devCompanionTypes';
import { FakePlatform } from './fakePlatform';
import { InProcessCompanion, type DaemonHost } from './inProcessCompanion';
import { loopbackNetwork } from './loopbackNetwork';

/** Starts the real daemon on a fake platform, in this process. */
export async function startDevCompanion(
  options: DevCompanionOptions = {},
): Promise<DevCompanion> {
  const platform = new FakePlatform(options.os, options.name);
  const stateDirectory =
    options.stateDirectory ?? (await mkdtemp(path.join(tmpdir(), 'unlatch-')));

  const host: DaemonHost = {
    platform,
    stateDirectory,
    startDaemonOnPort: port =>
      startDaemon({
        platform,
        network: { ...loopbackNetwork, ...options.network },
        connectRelay: options.connectRelay ?? null,
        crypto: nodeCrypto,
        clock: options.clock ?? systemClock,
        timeouts: options.timeouts ?? DEFAULT_TIMEOUTS,
        floodLimits: {
          ...DEFAULT_FLOOD_LIMITS,
          denialCooldownMs: options.denialCooldownMs ?? 0,
        },
        stateDirectory,
        port,
      }),
    async deleteTemporaryFiles() {
      if (options.stateDirectory === undefined) {
        await rm(stateDirectory, { recursive: true, force: true });
      }
    },
  };

  try {
    const daemon = await host.startDaemonOnPort(options.port ?? 0);
    return new InProcessCompanion(host, daemon);
  } catch (error) {
    await host.deleteTemporaryFiles();
    throw error;
  }
}
