import ipaddr from 'ipaddr.js';
import { isIP } from 'node:net';

/** Returns true if traffic may be sent to `address`. */
export type AddressPolicy = (address: string) => boolean;

/** False for every hostname, because a hostname may resolve to any address. */
export function isLoopbackAddress(address: string): boolean {
  return isIP(address) !== 0 && ipaddr.parse(address).range() === 'loopback';
}
