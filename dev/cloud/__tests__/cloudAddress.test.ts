import {
  FIXED_CLOUD_PORTS,
  formatCloudAddress,
  parseCloudAddress,
} from '../cloudAddress';

test('parses a formatted address', () => {
  const address = { host: '127.0.0.1', ...FIXED_CLOUD_PORTS };

  expect(parseCloudAddress(formatCloudAddress(address))).toEqual(address);
});

test('the error for a malformed address shows the format', () => {
  expect(() => parseCloudAddress('127.0.0.1:8080')).toThrow(
    'expected host:authPort,firestorePort,functionsPort',
  );
});
