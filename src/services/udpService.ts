export interface UdpService {
  /** Sends one IPv4 datagram with SO_BROADCAST. Rejects if the OS refuses it. */
  sendBroadcast(
    payload: Uint8Array,
    address: string,
    port: number,
  ): Promise<void>;
}
