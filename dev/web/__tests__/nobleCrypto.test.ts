import { encodeHex, encodeUtf8 } from '@unlatch/protocol';
import { nodeCrypto } from '../../../companion/src/nodeCrypto';
import { nobleCrypto } from '../nobleCrypto';

const DATA = encodeUtf8('data');
const AES_PARAMETERS = {
  key: new Uint8Array(32).fill(1),
  iv: new Uint8Array(12).fill(2),
  aad: encodeUtf8('aad'),
};
const CIPHERTEXT = nodeCrypto.encryptAesGcm(AES_PARAMETERS, DATA);

test.each([
  ['computeSha256', [DATA]],
  ['computeHkdf', [DATA, new Uint8Array(0), encodeUtf8('info'), 32]],
  ['encryptAesGcm', [AES_PARAMETERS, DATA]],
  ['decryptAesGcm', [AES_PARAMETERS, CIPHERTEXT]],
  [
    'computeSharedSecret',
    [nobleCrypto.generateKeyPair(), nodeCrypto.generateKeyPair().publicKey],
  ],
])('%s returns the same bytes as node:crypto', (methodName, args) => {
  expect(encodeHex(nobleCrypto[methodName](...args))).toBe(
    encodeHex(nodeCrypto[methodName](...args)),
  );
});
