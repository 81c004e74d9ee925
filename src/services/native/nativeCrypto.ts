import { createNodeCryptoPrimitives } from '@unlatch/protocol';
import QuickCrypto, { type KeyObject } from 'react-native-quick-crypto';

function generatePrivateJwk() {
  const { privateKey } = QuickCrypto.generateKeyPairSync('x25519');
  return privateKey.export({ format: 'jwk' });
}

export const nativeCrypto = createNodeCryptoPrimitives<KeyObject>(
  {
    ...QuickCrypto,
    // The declared return type includes `void`, which applies only to the callback form.
    diffieHellman: keys => QuickCrypto.diffieHellman(keys) as Uint8Array,
  },
  generatePrivateJwk,
);
