import type {
  DiscoveredCompanion,
  DiscoveryService,
} from '../../../src/services/discoveryService';
import { RunningProcess } from './runningProcess';
import { ScratchSystem } from './scratchSystem';

/** Adds a bridge, because the mDNS library ignores veth interfaces. A veth pair gives it a carrier. */
export async function addInterface(
  computer: ScratchSystem,
  name: string,
  cidrAddress: string,
): Promise<void> {
  await computer.runScript(`
    ip link add ${name} up type bridge
    ip link add ${name}-port master ${name} up type veth peer name ${name}-peer
    ip link set ${name}-peer up
    ip address add ${cidrAddress} broadcast + dev ${name}
  `);
  await computer.waitForScript(`ip link show ${name} | grep 'state UP'`);
}

/** Boots a second system, with avahi, at the other end of the computer's eth0. */
export async function bootPhoneNetwork(
  computer: ScratchSystem,
): Promise<ScratchSystem> {
  const phoneSystem = await ScratchSystem.boot('phone');
  await new RunningProcess([
    ...computer.networkCommandPrefix,
    ...[
      'ip',
      'link',
      'set',
      'eth0-peer',
      'netns',
      phoneSystem.pid,
      'name',
      'wlan0',
    ],
  ]).waitForSuccess();
  await phoneSystem.runScript(`
    ip address add 192.168.50.20/24 broadcast + dev wlan0
    ip link set wlan0 up
    systemctl start avahi-daemon
  `);
  return phoneSystem;
}

/** Parses `=;interface;protocol;name;type;domain;host;address;port;"key=value" ...`. */
function parseResolvedRecord(line: string): DiscoveredCompanion {
  const [address = '', port, txtRecord = ''] = line.split(';').slice(7);
  return {
    companionId: /"id=(\w+)"/.exec(txtRecord)?.[1] ?? '',
    pairingId: /"pairingId=(\w+)"/.exec(txtRecord)?.[1],
    addresses: [address],
    lanPort: Number(port),
  };
}

export async function browseWithAvahi(
  phoneSystem: ScratchSystem,
): Promise<DiscoveredCompanion[]> {
  const output = await phoneSystem.runScript(
    'avahi-browse --parsable --resolve --terminate _unlockcomp._tcp',
  );
  return output
    .split('\n')
    .filter(line => line.startsWith('='))
    .map(parseResolvedRecord);
}

/** avahi-browse resolves a record only once, so the service repeats it to see an address change. */
export function createAvahiDiscoveryService(
  phoneSystem: ScratchSystem,
): DiscoveryService {
  return {
    checkLocalNetworkAccess: async () => 'granted',
    browseCompanions(listener) {
      let isBrowsing = true;
      async function browseRepeatedly() {
        let companions: DiscoveredCompanion[] = [];
        while (isBrowsing) {
          companions.forEach(companion => listener(companion));
          // The last browse fails when the test shuts the system down.
          companions = await browseWithAvahi(phoneSystem).catch(() => []);
        }
      }
      void browseRepeatedly();
      return () => {
        isBrowsing = false;
      };
    },
  };
}
