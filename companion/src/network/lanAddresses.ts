import { MAX_ADDRESS_COUNT, normalizeMacAddress } from '@unlatch/protocol';
import ipaddr from 'ipaddr.js';
import type { NetworkInterfaceInfo } from 'node:os';
import type { LanAddresses } from './network';

/** A tunnel has no MAC address; VirtualBox and VMware host adapters have fixed prefixes. */
const VIRTUAL_MAC_ADDRESS = /^(00:00:00:00:00:00|0a:00:27|00:50:56:c0)/i;

/** Names of VPN, container and hypervisor interfaces on Linux, macOS and Windows. */
const VIRTUAL_INTERFACE_NAME =
  /^(awdl|br-|bridge1\d\d|cali|cni|docker|flannel|ham|incus|llw|lx[cd]|podman|ppp|tap|u?tun|vboxnet|veth(?!ernet)|virbr|vmnet|wg|zt)|default switch|hyper-v|tailscale|virtualbox|vmware|vpn|wireguard|wsl|zerotier/i;

function isVirtualInterface(name: string, info: NetworkInterfaceInfo): boolean {
  return (
    VIRTUAL_INTERFACE_NAME.test(name) || VIRTUAL_MAC_ADDRESS.test(info.mac)
  );
}

/** An IPv6 link-local address is useless without the phone's own zone index. */
function isUsableAddress(info: NetworkInterfaceInfo): boolean {
  return (
    !info.internal &&
    (info.family === 'IPv4' ||
      ipaddr.parse(info.address).range() !== 'linkLocal')
  );
}

/** Lower is better: physical before virtual, then private IPv4, other IPv4 and IPv6. */
function getRank(isVirtual: boolean, info: NetworkInterfaceInfo): number {
  const interfaceRank = isVirtual ? 3 : 0;
  if (info.family === 'IPv6') {
    return interfaceRank + 2;
  }
  const isPrivate = ipaddr.parse(info.address).range() === 'private';
  return interfaceRank + (isPrivate ? 0 : 1);
}

/** `interfaces` is the result of `os.networkInterfaces()`. Only a physical interface can be woken. */
export function selectLanAddresses(
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): LanAddresses {
  const candidates = Object.entries(interfaces)
    .flatMap(([name, infos = []]) =>
      infos.filter(isUsableAddress).map(info => {
        const isVirtual = isVirtualInterface(name, info);
        return { ...info, isVirtual, rank: getRank(isVirtual, info) };
      }),
    )
    .sort((left, right) => left.rank - right.rank);
  const addresses = candidates
    .slice(0, MAX_ADDRESS_COUNT)
    .map(candidate => candidate.address);

  const [primary] = candidates;
  if (!primary?.cidr || primary.isVirtual || primary.family !== 'IPv4') {
    return { addresses };
  }
  return {
    addresses,
    macAddress: normalizeMacAddress(primary.mac) ?? undefined,
    broadcastAddr: ipaddr.IPv4.broadcastAddressFromCIDR(
      primary.cidr,
    ).toString(),
  };
}
