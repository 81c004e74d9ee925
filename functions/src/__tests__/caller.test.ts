import { parseClientNetwork } from '../caller';

test.each([
  ['an IPv4 address', '192.0.2.7', '192.0.2.7'],
  ['the last entry of a list', '198.51.100.1, 192.0.2.7', '192.0.2.7'],
  ['the /64 of an IPv6 address', '2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['an IPv4-mapped address as IPv4', '::ffff:192.0.2.7', '192.0.2.7'],
  ['null for other text', 'unknown', null],
  ['null without the header', undefined, null],
])('parseClientNetwork returns %s', (_description, header, expected) => {
  expect(parseClientNetwork(header)).toBe(expected);
});
