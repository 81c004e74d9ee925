import { MAX_SSH_HOST_COUNT } from '@unlatch/protocol';
import { isDeepStrictEqual } from 'node:util';
import { CompanionError, createNotPairedError } from '../companionError';
import { normalizeSshTarget, type SshTarget } from '../sshTarget';
import type { Pairing } from '../state/companionState';
import {
  addLoginPassword,
  addPassword,
  findSshHost,
  findUsableCredential,
  getSshCredentialId,
} from './credentials';
import type { CompanionContext } from './dependencies';
import type { PairingRepository } from './pairingRepository';
import type { UnlockResult } from './unlockOutcome';

/** At this count, a pairing accepts passwords only for hosts that its phone lists. */
const MAX_PASSWORD_COUNT = 2 * MAX_SSH_HOST_COUNT;

/** Stores, verifies and disables passwords. */
export class PasswordService {
  constructor(
    private readonly context: CompanionContext,
    private readonly repository: PairingRepository,
  ) {}

  /** @throws CompanionError `passwordRefused`. */
  async assertLoginPassword(user: string, password: string): Promise<void> {
    const { platform } = this.context;
    const verification = await platform.verifyPassword(user, password);
    if (!verification.isValid) {
      throw new CompanionError('passwordRefused', verification.reason);
    }
  }

  /** @throws CompanionError `notPaired`, `passwordRefused` or `stateWriteFailed`. */
  async setLoginPassword(user: string, password: string): Promise<void> {
    // `passwd` calls this for every account, so an unpaired one skips the slow verification.
    this.getUserPairings(user);
    await this.assertLoginPassword(user, password);
    this.storeLoginPassword(user, password);
  }

  /**
   * Stores a `password` that the OS has accepted, for each of `user`'s phones.
   * @throws CompanionError `notPaired` or `stateWriteFailed`.
   */
  storeLoginPassword(user: string, password: string): void {
    const { crypto, logger } = this.context;
    this.repository.updatePairings(
      this.getUserPairings(user).map(pairing =>
        addLoginPassword(crypto, pairing, password),
      ),
    );
    logger.logEvent('passwordStored', { user });
  }

  /**
   * Also accepts a host that no phone lists, because the phone may not have synchronized it yet.
   * @throws CompanionError `notPaired`, `invalidInput` or `stateWriteFailed`.
   */
  setSshPassword(
    user: string,
    target: SshTarget,
    password: string,
  ): { isHostListed: boolean } {
    const { crypto, logger } = this.context;
    const pairings = this.getUserPairings(user);
    const isHostListed = pairings.some(({ sshHosts }) =>
      findSshHost(sshHosts, target),
    );
    const isAtLimit = pairings.some(
      ({ encryptedPasswords }) =>
        Object.keys(encryptedPasswords).length >= MAX_PASSWORD_COUNT,
    );
    if (isAtLimit && !isHostListed) {
      throw new CompanionError(
        'invalidInput',
        'Too many SSH passwords are stored. Add this host in the app first.',
      );
    }
    this.repository.updatePairings(
      pairings.map(pairing => {
        const credentialId = getSshCredentialId(pairing, target);
        return addPassword(crypto, pairing, credentialId, password);
      }),
    );
    const host = normalizeSshTarget(target);
    logger.logEvent('sshPasswordStored', { user, host });
    return { isHostListed };
  }

  /** Disables the stored login password, so that it cannot lock the account. */
  markPasswordStale(user: string): void {
    this.repository.updatePairings(
      this.getUserPairings(user).map(pairing => ({
        ...pairing,
        isPasswordStale: true,
      })),
    );
    this.context.logger.logEvent('passwordDisabled', { user });
  }

  /** Replaces an approval with `stalePassword` if the OS refuses the decrypted password. */
  async verifyUnlockResult(
    user: string,
    result: UnlockResult,
  ): Promise<UnlockResult> {
    if (result.outcome !== 'approved') {
      return result;
    }
    const isValid = await this.verifyStoredPassword(user, result.password);
    return isValid ? result : { outcome: 'stalePassword' };
  }

  /** Returns whether the OS accepts the decrypted `password`, and disables it otherwise. */
  async verifyStoredPassword(user: string, password: string): Promise<boolean> {
    const { platform } = this.context;
    const verifiedCredentials = this.listLoginCredentials(user);
    const { isValid } = await platform.verifyPassword(user, password);
    if (isValid) {
      return true;
    }
    // A refusal takes seconds, in which `passwd` may have stored the new password.
    if (
      isDeepStrictEqual(this.listLoginCredentials(user), verifiedCredentials)
    ) {
      this.markPasswordStale(user);
    }
    return false;
  }

  private listLoginCredentials(user: string) {
    return this.repository
      .listUserPairings(user)
      .map(pairing => findUsableCredential(pairing, { kind: 'login' }));
  }

  private getUserPairings(user: string): Pairing[] {
    const pairings = this.repository.listUserPairings(user);
    if (pairings.length === 0) {
      throw createNotPairedError(this.context.platform.os, user);
    }
    return pairings;
  }
}
