import { getErrorMessage } from '../companionError';
import type { Logger } from '../log/logger';
import type { Advertiser, AdvertiserOptions, Network } from './network';

export type AdvertisementStatus =
  | { state: 'disabled' | 'starting' | 'advertising' }
  | { state: 'failed'; reason: string };

/** Starts the advertiser in the background: mDNS probing takes about a second, and unlocks work without it. */
export class Advertisement {
  private status: AdvertisementStatus = { state: 'disabled' };
  private advertiser: Advertiser | null = null;
  private pairingId: string | null = null;
  private isClosed = false;

  constructor(
    network: Network,
    options: AdvertiserOptions,
    private readonly logger: Logger,
  ) {
    this.startAdvertiser(network, options).catch(error =>
      this.reportFailure(error),
    );
  }

  getStatus(): AdvertisementStatus {
    return this.status;
  }

  setPairingId(pairingId: string | null): void {
    this.pairingId = pairingId;
    this.advertiser?.setPairingId(pairingId);
  }

  /** Never rejects. Does not wait for a start in progress, because probing can retry indefinitely. */
  async close(): Promise<void> {
    this.isClosed = true;
    const { advertiser } = this;
    this.advertiser = null;
    await advertiser?.close().catch(error => this.reportFailure(error));
  }

  private reportFailure(error: unknown): void {
    const reason = getErrorMessage(error);
    this.status = { state: 'failed', reason };
    this.logger.logEvent('mdnsFailed', { error: reason });
  }

  private async startAdvertiser(network: Network, options: AdvertiserOptions) {
    if (network.startAdvertiser === null) {
      return;
    }
    this.status = { state: 'starting' };
    this.advertiser = await network.startAdvertiser(options);
    this.status = { state: 'advertising' };
    if (this.isClosed) {
      await this.close();
    } else if (this.pairingId !== null) {
      this.advertiser.setPairingId(this.pairingId);
    }
  }
}
