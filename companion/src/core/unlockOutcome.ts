export const UNLOCK_FAILURES = [
  'denied',
  'cancelled',
  'expired',
  'biometricsFailed',
  'noEntitlement',
  'invalidKey',
  'noCredential',
  'stalePassword',
  'rateLimited',
] as const;

export type UnlockFailure = (typeof UNLOCK_FAILURES)[number];
export type UnlockOutcome = 'approved' | UnlockFailure;

export type UnlockResult =
  { outcome: 'approved'; password: string } | { outcome: UnlockFailure };
