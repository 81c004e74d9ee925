import * as z from 'zod';
import { accountSchema } from '../types/account';
import {
  deviceSchema,
  pendingUnpairSchema,
  sshHostSchema,
} from '../types/device';
import { entitlementSchema } from '../types/entitlement';
import { crashReportSchema, settingsSchema } from '../types/settings';
import { unlockRequestSchema } from '../types/unlockRequest';

/** An incompatible change to `storedStateSchema` needs a new version, a migration and a fixture. */
export const STORED_STATE_VERSION = 1;

/** The slices that are written to AsyncStorage. */
export const storedStateSchema = z.object({
  account: accountSchema.nullable(),
  crashReports: z.array(crashReportSchema),
  devices: z.array(deviceSchema),
  entitlement: entitlementSchema,
  history: z.array(unlockRequestSchema),
  outbox: z.object({
    unconfirmedDevice: deviceSchema.nullable(),
    pendingUnpairs: z.array(pendingUnpairSchema),
  }),
  settings: settingsSchema,
  sshHosts: z.array(sshHostSchema),
});

const versionSchema = z.object({ _persist: z.object({ version: z.int() }) });

export type StoredStateStatus = 'ready' | 'unreadableData' | 'newerData';

/** `storedState` is undefined before the first write. */
export function checkStoredState(storedState: unknown): StoredStateStatus {
  if (storedState === undefined) {
    return 'ready';
  }
  const version = versionSchema.safeParse(storedState).data?._persist.version;
  if (version !== undefined && version > STORED_STATE_VERSION) {
    return 'newerData';
  }
  return version === STORED_STATE_VERSION &&
    storedStateSchema.safeParse(storedState).success
    ? 'ready'
    : 'unreadableData';
}
