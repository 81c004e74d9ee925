#!/usr/bin/env node
import type { DaemonConnectivity } from './cli/cliContext';
import { createProgram } from './cli/program';
import { runCommandLine } from './cli/runCommandLine';
import { createLinuxPlatform } from './platform/linux/linuxPlatform';
import { createMacosPlatform } from './platform/macos/macosPlatform';
import type { Platform } from './platform/platform';
import { createWindowsPlatform } from './platform/windows/windowsPlatform';

function createPlatform(): Platform {
  switch (process.platform) {
    case 'linux':
      return createLinuxPlatform();
    case 'darwin':
      return createMacosPlatform();
    case 'win32':
      return createWindowsPlatform();
    default:
      throw new Error(
        `process.platform is ${process.platform}, expected linux, darwin or win32`,
      );
  }
}

async function loadConnectivity(): Promise<DaemonConnectivity> {
  const { systemNetwork } = await import('./network/systemNetwork');
  const { connectDeployedRelay } = await import('./relay/connectRelay');
  const { deploymentConfig } = await import('../../deploymentConfig');
  return {
    network: systemNetwork,
    connectRelay: deploymentConfig.hasFirebaseConfig()
      ? connectDeployedRelay
      : null,
  };
}

void runCommandLine(
  createProgram({ platform: createPlatform(), loadConnectivity }),
);
