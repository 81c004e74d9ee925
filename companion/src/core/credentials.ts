import {
  decodeBase64,
  encryptPassword,
  formatLoginCredentialId,
  formatSshCredentialId,
  formatSshTarget,
  type CryptoPrimitives,
  type RequestKind,
  type SshHostConfig,
} from '@unlatch/protocol';
import {
  normalizeSshTarget,
  splitSshTarget,
  type SshTarget,
} from '../sshTarget';
import type { Pairing } from '../state/companionState';

/** Selects one stored password of a pairing. */
export interface CredentialQuery {
  kind: RequestKind;
  /** `<remoteUser>@<hostname>`; only for the kind `ssh`. */
  host?: string;
}

export interface Credential {
  credentialId: string;
  encryptedPassword: string;
  /** The SSH host as the phone spells it. */
  host?: string;
}

export function getSshCredentialId(pairing: Pairing, target: SshTarget) {
  return formatSshCredentialId(pairing.user, normalizeSshTarget(target));
}

export function findSshHost(
  sshHosts: readonly SshHostConfig[],
  target: SshTarget,
): SshHostConfig | undefined {
  return sshHosts.find(
    sshHost => normalizeSshTarget(sshHost) === normalizeSshTarget(target),
  );
}

export function listSshHostsWithPassword(pairing: Pairing): SshHostConfig[] {
  return pairing.sshHosts.filter(
    sshHost =>
      getSshCredentialId(pairing, sshHost) in pairing.encryptedPasswords,
  );
}

function readCredential(
  pairing: Pairing,
  credentialId: string,
  host?: string,
): Credential | null {
  const encryptedPassword = pairing.encryptedPasswords[credentialId];
  return encryptedPassword === undefined
    ? null
    : { credentialId, encryptedPassword, host };
}

/** Returns null for a stale login password, and for an SSH host that the phone does not list. */
export function findUsableCredential(
  pairing: Pairing,
  { kind, host = '' }: CredentialQuery,
): Credential | null {
  if (kind !== 'ssh') {
    return pairing.isPasswordStale
      ? null
      : readCredential(pairing, formatLoginCredentialId(pairing.user));
  }
  const sshHost = findSshHost(pairing.sshHosts, splitSshTarget(host));
  if (sshHost === undefined) {
    return null;
  }
  const credentialId = getSshCredentialId(pairing, sshHost);
  return readCredential(pairing, credentialId, formatSshTarget(sshHost));
}

/** Returns a copy of `pairing` that holds `password`, encrypted, under `credentialId`. */
export function addPassword(
  crypto: CryptoPrimitives,
  pairing: Pairing,
  credentialId: string,
  password: string,
): Pairing {
  const publicKey = decodeBase64(pairing.unlockPublicKey);
  return {
    ...pairing,
    encryptedPasswords: {
      ...pairing.encryptedPasswords,
      [credentialId]: encryptPassword(
        crypto,
        publicKey,
        credentialId,
        password,
      ),
    },
  };
}

/** Returns a copy of `pairing` with a usable login password. */
export function addLoginPassword(
  crypto: CryptoPrimitives,
  pairing: Pairing,
  password: string,
): Pairing {
  const credentialId = formatLoginCredentialId(pairing.user);
  return {
    ...addPassword(crypto, pairing, credentialId, password),
    isPasswordStale: false,
  };
}

/** Returns a copy of `pairing` with `sshHosts`, without the passwords of the hosts that this removes. */
export function replaceSshHosts(
  pairing: Pairing,
  sshHosts: SshHostConfig[],
): Pairing {
  const encryptedPasswords = { ...pairing.encryptedPasswords };
  for (const previousHost of pairing.sshHosts) {
    if (findSshHost(sshHosts, previousHost) === undefined) {
      delete encryptedPasswords[getSshCredentialId(pairing, previousHost)];
    }
  }
  return { ...pairing, sshHosts, encryptedPasswords };
}
