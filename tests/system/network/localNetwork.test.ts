import {
  buildMagicPacket,
  DEFAULT_LAN_PORT,
  encodeHex,
} from '@unlatch/protocol';
import { wakeDevice } from '../../../src/store/thunks/wakeThunks';
import { waitForState } from '../../../src/store/thunks/observerThunks';
import {
  addInterface,
  bootPhoneNetwork,
  browseWithAvahi,
  createAvahiDiscoveryService,
} from '../support/localNetwork';
import {
  COMPUTER_ADDRESS,
  pairPhone,
  startInstalledComputer,
} from '../support/pairedComputer';
import { startSudo } from '../support/prompts';
import { expectUnlock } from '../support/promptTable';
import { releaseResources } from '../support/resources';
import { TestPhone } from '../support/testPhone';

const NEW_ADDRESS = '192.168.50.77';
/** The mDNS library polls the interfaces every 15 s, and the phone must first notice the dead connection. */
const REDISCOVERY_TIMEOUT_MS = 90_000;
const MDNS_GROUP = '224.0.0.251';
const BROWSE_COMMAND = 'avahi-browse --parsable --terminate _unlockcomp._tcp';

let computer;
let phoneSystem;
let phone;

beforeEach(async () => {
  computer = await startInstalledComputer();
  phoneSystem = await bootPhoneNetwork(computer);
  await addInterface(computer, 'docker0', '172.17.0.1/16');
  await addInterface(computer, 'tun0', '10.8.0.2/24');
  await computer.runScript(
    'ip route add default dev tun0 && systemctl restart unlatch',
  );
  await phoneSystem.waitForScript(`${BROWSE_COMMAND} | grep IPv4`);

  phone = new TestPhone(phoneSystem.networkCommandPrefix, {
    discovery: createAvahiDiscoveryService(phoneSystem),
  });
  await pairPhone({ computer, phone });
});
afterEach(releaseResources);

test('avahi-browse resolves the service to the address of the local network', async () => {
  expect(await browseWithAvahi(phoneSystem)).toContainEqual(
    expect.objectContaining({
      companionId: phone.device.companionId,
      addresses: [COMPUTER_ADDRESS],
      lanPort: DEFAULT_LAN_PORT,
    }),
  );
});

test('the service is withdrawn when the daemon stops', async () => {
  await computer.runScript('systemctl stop unlatch');

  await phoneSystem.waitForScript(`! ${BROWSE_COMMAND} | grep unlockcomp`);

  expect(await browseWithAvahi(phoneSystem)).toEqual([]);
});

test(
  'the phone unlocks the computer at its new address without pairing again',
  async () => {
    await computer.runScript(`
      ip address flush dev eth0
      ip address add ${NEW_ADDRESS}/24 broadcast + dev eth0
    `);
    await phone.store.dispatch(
      waitForState(
        () => phone.device.lanHost === NEW_ADDRESS,
        REDISCOVERY_TIMEOUT_MS,
      ),
    );

    const prompt = await startSudo(computer);
    await phone.approveNextRequest();

    expect(phone.device.lanHost).toBe(NEW_ADDRESS);
    await expectUnlock(prompt);
  },
  2 * REDISCOVERY_TIMEOUT_MS,
);

test('the daemon keeps running when an interface has only its IPv6 address left', async () => {
  const pidCommand = 'systemctl show --property=MainPID unlatch';
  const expectedPid = await computer.runScript(pidCommand);

  await computer.runScript(
    'ip address add fd00::1/64 dev eth0 && ip -4 address flush dev eth0',
  );
  await computer.waitForScript(
    `! ip maddress show dev eth0 | grep ${MDNS_GROUP}`,
  );

  expect(
    await computer.runScript(`unlatch phones > /dev/null && ${pidCommand}`),
  ).toBe(expectedPid);
});

test('Wake broadcasts a magic packet for the interface on the local network', async () => {
  const macAddress = await computer.runScript(
    'cat /sys/class/net/eth0/address',
  );
  const receiver = computer.startScript(`node -e "
    dgram.createSocket('udp4', packet => console.log(packet.toString('hex')))
      .bind(9, '192.168.50.255', () => console.log('listening'))"`);
  await receiver.waitForOutput(/listening/);

  await phone.store.dispatch(wakeDevice(phone.device.id));

  expect(await receiver.waitForOutput(/\w+(?=\n)/)).toBe(
    encodeHex(buildMagicPacket(macAddress.toUpperCase())),
  );
});
