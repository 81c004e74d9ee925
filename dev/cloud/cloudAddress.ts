import type { FirebaseConfig } from '../../deploymentConfig';

/** The `demo-` prefix stops the Firebase CLI from contacting a real project. */
export const EMULATOR_CONFIG: FirebaseConfig = {
  projectId: 'demo-unlatch',
  apiKey: 'demo-api-key',
  functionsRegion: 'us-central1',
};

export interface CloudPorts {
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

export interface CloudAddress extends CloudPorts {
  host: string;
}

/** For a debug build on a phone, which cannot learn ports that change on each start. */
export const FIXED_CLOUD_PORTS: CloudPorts = {
  authPort: 9099,
  firestorePort: 8080,
  functionsPort: 5001,
};

export function formatCloudAddress(address: CloudAddress): string {
  return `${address.host}:${address.authPort},${address.firestorePort},${address.functionsPort}`;
}

export function parseCloudAddress(address: string): CloudAddress {
  const [, host, authPort, firestorePort, functionsPort] =
    /^(.+):(\d+),(\d+),(\d+)$/.exec(address.trim()) ?? [];
  if (host === undefined) {
    throw new Error(
      `address is "${address}", expected host:authPort,firestorePort,functionsPort`,
    );
  }
  return {
    host,
    authPort: Number(authPort),
    firestorePort: Number(firestorePort),
    functionsPort: Number(functionsPort),
  };
}
