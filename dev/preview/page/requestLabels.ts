import type { RequestKind } from '@unlatch/protocol';
import type { UnlockOutcome } from '../../../companion/src/core/unlockOutcome';
import type { IconName } from './Icon';

export const REQUEST_KINDS: Record<
  RequestKind,
  { label: string; icon: IconName }
> = {
  lock: { label: 'Lock screen', icon: 'lock-outline' },
  login: { label: 'Sign-in', icon: 'login' },
  sudo: { label: 'sudo', icon: 'console' },
  polkit: { label: 'polkit', icon: 'shield-key-outline' },
  uac: { label: 'UAC', icon: 'shield-account-outline' },
  sysperm: { label: 'Permission', icon: 'cog-outline' },
  ssh: { label: 'SSH', icon: 'server-outline' },
};

export const OUTCOME_LABELS: Record<UnlockOutcome, string> = {
  approved: 'approved on the phone',
  denied: 'denied on the phone',
  cancelled: 'cancelled',
  expired: 'expired',
  biometricsFailed: 'the biometric check failed',
  noEntitlement: 'the phone has no subscription',
  invalidKey: 'the phone sent a wrong key',
  noCredential: 'no password is stored for it',
  stalePassword: 'the stored password is out of date',
  rateLimited: 'too many requests',
};
