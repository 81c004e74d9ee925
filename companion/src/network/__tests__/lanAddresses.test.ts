import { selectLanAddresses } from '../lanAddresses';

function createInterface(cidr, overrides = {}) {
  const [address] = cidr.split('/');
  const family = address.includes(':') ? 'IPv6' : 'IPv4';
  return {
    address,
    cidr,
    family,
    mac: '02:00:00:00:00:0b',
    internal: false,
    ...overrides,
  };
}

const WIFI = createInterface('192.168.1.20/24', { mac: '02:00:00:00:00:0a' });

test.each([
  'docker0',
  'br-1a2b3c4d5e6f',
  'veth12ab',
  'virbr0',
  'tun0',
  'wg0',
  'tailscale0',
  'utun3',
  'bridge100',
  'vEthernet (WSL)',
  'VirtualBox Host-Only Network',
])(
  '%s is listed last and supplies neither the MAC nor the broadcast address',
  name => {
    const interfaces = {
      [name]: [createInterface('172.17.0.1/16')],
      wlan0: [WIFI],
    };
    expect(selectLanAddresses(interfaces)).toEqual({
      addresses: ['192.168.1.20', '172.17.0.1'],
      macAddress: '02:00:00:00:00:0A',
      broadcastAddr: '192.168.1.255',
    });
  },
);

test.each(['eth0', 'enp3s0', 'en0', 'br0', 'Wi-Fi', 'vEthernet (External)'])(
  '%s counts as physical',
  name => {
    expect(selectLanAddresses({ [name]: [WIFI] }).macAddress).toBe(
      '02:00:00:00:00:0A',
    );
  },
);

test.each(['00:00:00:00:00:00', '0a:00:27:00:00:05'])(
  'an interface with the MAC address %s counts as virtual',
  mac => {
    const interfaces = {
      'Ethernet 2': [createInterface('10.8.0.2/24', { mac })],
    };
    expect(selectLanAddresses(interfaces)).toEqual({ addresses: ['10.8.0.2'] });
  },
);

test('loopback and IPv6 link-local addresses are left out', () => {
  const interfaces = {
    lo: [createInterface('127.0.0.1/8', { internal: true })],
    eth0: [createInterface('fe80::1/64')],
  };
  expect(selectLanAddresses(interfaces)).toEqual({ addresses: [] });
});

test('private IPv4 precedes other IPv4, which precedes IPv6', () => {
  const eth0 = [
    createInterface('fd00::20/64'),
    createInterface('169.254.3.4/16'),
    WIFI,
  ];
  expect(selectLanAddresses({ eth0 }).addresses).toEqual([
    '192.168.1.20',
    '169.254.3.4',
    'fd00::20',
  ]);
});

test('the list has at most 16 addresses', () => {
  const eth0 = Array.from({ length: 40 }, (_, index) =>
    createInterface(`10.0.${index}.1/24`),
  );
  expect(selectLanAddresses({ eth0 }).addresses).toHaveLength(16);
});
