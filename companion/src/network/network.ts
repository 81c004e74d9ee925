/** What the phone needs to reach and wake this computer. */
export interface LanAddresses {
  /** IP addresses, the most likely reachable first. */
  addresses: string[];
  macAddress?: string;
  broadcastAddr?: string;
}

export interface AdvertiserOptions {
  companionId: string;
  lanPort: number;
}

export interface Advertiser {
  /** Adds `pairingId` to the TXT record, or removes it if null. */
  setPairingId(pairingId: string | null): void;
  close(): Promise<void>;
}

/** The daemon's access to the local network. */
export interface Network {
  /** The address of the TCP listener; undefined listens on all interfaces. */
  readonly listenHost: string | undefined;
  getLanAddresses(): LanAddresses;
  /** Advertises the daemon over mDNS. Null disables discovery. */
  readonly startAdvertiser:
    ((options: AdvertiserOptions) => Promise<Advertiser>) | null;
  /** Sends `packet` to the Wake on LAN port of `broadcastAddr`. */
  sendMagicPacket(packet: Uint8Array, broadcastAddr: string): Promise<void>;
}
