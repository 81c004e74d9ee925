import { createNodeCryptoPrimitives } from '@unlatch/protocol';
import crypto, { type JsonWebKey, type KeyObject } from 'node:crypto';

function generatePrivateJwk(): JsonWebKey {
  // Exporting the generated KeyObject in a second call can deadlock Node 20 during garbage collection.
  const { privateKey } = crypto.generateKeyPairSync('x25519', {
    privateKeyEncoding: { format: 'jwk' },
  });
  // @types/node has no overload for the JWK encoding.
  return privateKey as unknown as JsonWebKey;
}

export const nodeCrypto = createNodeCryptoPrimitives<KeyObject>(
  crypto,
  generatePrivateJwk,
);
