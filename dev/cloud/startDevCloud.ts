import { rm } from 'node:fs/promises';
import { formatCloudAddress, type CloudPorts } from './cloudAddress';
import { startEmulatorProcess } from './emulatorProcess';
import {
  createProjectDirectory,
  writeEmulatorProject,
} from './emulatorProject';
import { Inbox } from './inbox';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { checkCloudPrerequisites } from './prerequisites';

export interface DevCloudOptions {
  /** The address on which the emulators listen. The inbox always listens on loopback. */
  host?: string;
  /** Free ports by default. */
  ports?: CloudPorts;
  /** Aborts the startup. */
  signal?: AbortSignal;
}

export interface DevCloud {
  /** For createEmulatorCloudService and createEmulatorRelayConnector. */
  address: string;
  inbox: Inbox;
  /** Serves InboxContents to other processes. */
  inboxUrl: string;
  /** Resolves once every child process has exited. */
  stop(): Promise<void>;
}

async function findCloudPorts(host: string): Promise<CloudPorts> {
  return {
    authPort: await findFreePort(host),
    firestorePort: await findFreePort(host),
    functionsPort: await findFreePort(host),
  };
}

/** Starts the Auth, Firestore and Functions emulators, and the inbox for mail and pushes. */
export async function startDevCloud({
  host = LOOPBACK_HOST,
  ports,
  signal,
}: DevCloudOptions = {}): Promise<DevCloud> {
  checkCloudPrerequisites();
  const address = { host, ...(ports ?? (await findCloudPorts(host))) };
  const projectDirectory = await createProjectDirectory();
  const inbox = new Inbox();
  let stopEmulators: (() => Promise<void>) | undefined;

  async function stopDevCloud(): Promise<void> {
    await stopEmulators?.();
    inbox.stopServers();
    await rm(projectDirectory, { recursive: true, force: true });
  }

  try {
    const settings = await inbox.startServers();
    await writeEmulatorProject(projectDirectory, address, settings);
    stopEmulators = await startEmulatorProcess({
      projectDirectory,
      host,
      inboxUrl: new URL(settings.inboxUrl),
      signal,
    });
    return {
      address: formatCloudAddress(address),
      inbox,
      inboxUrl: settings.inboxUrl,
      stop: stopDevCloud,
    };
  } catch (error) {
    await stopDevCloud();
    throw error;
  }
}
