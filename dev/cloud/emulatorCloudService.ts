import type { Clock } from '@unlatch/protocol';
import { DEFAULT_RELAY_TIMING } from '@unlatch/relay';
import type { Persistence } from 'firebase/auth';
import {
  createFirebaseCloudService,
  type FirebaseCloudService,
} from '../../src/services/cloud/firebaseCloudService';
import { createEmulatorClient } from './emulatorClient';

export interface EmulatorCloudOptions {
  /** Without it, the session ends with the service. */
  persistence?: Persistence;
  clock?: Clock;
}

/** The release CloudService, connected to the emulators. Works in Node, a browser and a phone. */
export function createEmulatorCloudService(
  address: string,
  {
    persistence,
    clock = DEFAULT_RELAY_TIMING.clock,
  }: EmulatorCloudOptions = {},
): FirebaseCloudService {
  return createFirebaseCloudService(
    createEmulatorClient(address, persistence),
    {
      ...DEFAULT_RELAY_TIMING,
      clock,
    },
  );
}
