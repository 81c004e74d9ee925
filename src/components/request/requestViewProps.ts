import type { Device, SshHost } from '../../types/device';
import type { RequestDetails, UnlockRequest } from '../../types/unlockRequest';

/** The props that the views of all request states share. */
export interface RequestViewProps {
  request: UnlockRequest;
  device: Device;
  sshHost: SshHost | undefined;
  /** Undefined if the request was already resolved when the sheet opened. */
  details: RequestDetails | undefined;
}
