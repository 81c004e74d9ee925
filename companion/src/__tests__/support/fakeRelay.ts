import { PhoneLink } from './phoneLink';

/** An in-memory relay for one phone. The test decides when it is online. */
export class FakeRelay {
  connectCount = 0;
  isOpen = false;
  isOnline = false;
  pairingOffer = null;
  /** Marks the envelopes that the phone sends as part of the first snapshot. */
  isFirstSnapshot = false;
  unpairError = null;
  readonly link = new PhoneLink(envelope =>
    this.options.onEnvelope(envelope, this.isFirstSnapshot),
  );
  private options;

  readonly connectRelay = options => {
    this.options = options;
    this.connectCount += 1;
    this.isOpen = true;
    return {
      sendEnvelope: envelope => this.deliverEnvelope(envelope),
      sendUnlockRequest: envelope => this.deliverEnvelope(envelope),
      cancelUnlockRequest: envelope =>
        this.deliverEnvelope({ ...envelope, state: 'cancelled' }),
      sendUnpair: async envelope => {
        if (this.unpairError !== null) {
          throw this.unpairError;
        }
        this.deliverEnvelope(envelope);
      },
      setPairingOffer: pairingId => {
        this.pairingOffer = pairingId;
      },
      close: async () => {
        this.isOpen = false;
        this.isOnline = false;
      },
    };
  };

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.options.onStatusChange(
      isOnline
        ? { state: 'online' }
        : { state: 'offline', reason: 'No internet.' },
    );
  }

  private deliverEnvelope(envelope) {
    if (this.isOnline) {
      this.link.receiveFrame(envelope);
    }
  }
}
