import type {
  CompanionState,
  Pairing,
  UnpairNotice,
} from '../state/companionState';
import type { CompanionContext } from './dependencies';

/** A phone does not acknowledge `unpair`, so only newer notices displace a notice. */
const MAX_UNPAIR_NOTICE_COUNT = 32;

/** Queries and updates the stored state. Each update throws `stateWriteFailed` if the write fails. */
export class PairingRepository {
  constructor(private readonly context: CompanionContext) {}

  listPairings(): readonly Pairing[] {
    return this.context.store.getState().pairings;
  }

  listUserPairings(user: string): Pairing[] {
    const { platform } = this.context;
    const normalizedUser = platform.normalizeUser(user);
    return this.listPairings().filter(
      pairing => platform.normalizeUser(pairing.user) === normalizedUser,
    );
  }

  listUsers(): string[] {
    return [...new Set(this.listPairings().map(pairing => pairing.user))];
  }

  findPairing(phoneId: string): Pairing | undefined {
    return this.listPairings().find(pairing => pairing.phoneId === phoneId);
  }

  listUnpairNotices(): readonly UnpairNotice[] {
    return this.context.store.getState().unpairNotices;
  }

  findUnpairNotice(phoneId: string): UnpairNotice | undefined {
    return this.listUnpairNotices().find(
      notice => notice.envelope.to === phoneId,
    );
  }

  /** Replaces an earlier pairing of the same phone, and discards its unpair notice. */
  addPairing(pairing: Pairing): void {
    this.saveChanges({
      pairings: [...this.listOtherPairings(pairing.phoneId), pairing],
      unpairNotices: this.listUnpairNotices().filter(
        notice => notice.envelope.to !== pairing.phoneId,
      ),
    });
  }

  /** Replaces the pairings that have the same `phoneId`, in one write. */
  updatePairings(updatedPairings: readonly Pairing[]): void {
    this.saveChanges({
      pairings: this.listPairings().map(
        pairing =>
          updatedPairings.find(({ phoneId }) => phoneId === pairing.phoneId) ??
          pairing,
      ),
    });
  }

  removePairing(phoneId: string, notice?: UnpairNotice): void {
    this.saveChanges({
      pairings: this.listOtherPairings(phoneId),
      unpairNotices: this.listUnpairNotices()
        .concat(notice ?? [])
        .slice(-MAX_UNPAIR_NOTICE_COUNT),
    });
  }

  markUnpairNoticeRelayed(reqId: string): void {
    this.saveChanges({
      unpairNotices: this.listUnpairNotices().map(notice =>
        notice.envelope.reqId === reqId
          ? { ...notice, isRelayWritePending: false }
          : notice,
      ),
    });
  }

  private listOtherPairings(phoneId: string): Pairing[] {
    return this.listPairings().filter(pairing => pairing.phoneId !== phoneId);
  }

  private saveChanges(changes: Partial<CompanionState>): void {
    const { store, events } = this.context;
    store.saveState({ ...store.getState(), ...changes });
    events.emit('stateChange');
  }
}
