import { connectionModeSchema, requestKindSchema } from '@unlatch/protocol';
import * as z from 'zod';

const requestStatusSchema = z.object({
  state: z.enum([
    'pending',
    'approved',
    'denied',
    'expired',
    'cancelled',
    'failed',
  ]),
  /** Progress of the approval. A resolved request keeps the phase in which it ended. */
  phase: z.enum(['waiting', 'authenticating', 'sending']),
  /** Set if `state` is `failed`. `unconfirmed`: no attempt was acknowledged. */
  failure: z
    .enum([
      'biometricsLockedOut',
      'biometricsUnavailable',
      'keyLost',
      'noCredential',
      'noEntitlement',
      'unconfirmed',
    ])
    .optional(),
});

export const unlockRequestSchema = requestStatusSchema.extend({
  id: z.string(),
  deviceId: z.string(),
  kind: requestKindSchema,
  sshHostId: z.string().optional(),
  nonce: z.string(),
  channel: connectionModeSchema,
  createdAt: z.number(),
  expiresAt: z.number(),
  resolvedAt: z.number().optional(),
});

export type RequestStatus = z.infer<typeof requestStatusSchema>;
export type RequestState = RequestStatus['state'];
export type RequestFailure = NonNullable<RequestStatus['failure']>;
export type UnlockRequest = z.infer<typeof unlockRequestSchema>;

/** The fields of a queued request that are never stored. */
export interface RequestDetails {
  user: string;
  host?: string;
  command?: string;
  remoteHost?: string;
  publicKey: string;
  /** On the scale of `Clock.getMonotonicMs`. */
  deadlineMs: number;
}
