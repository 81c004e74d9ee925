import {
  createFrameDecoder,
  decryptEnvelope,
  decryptUnlockKey,
  deriveEndpointId,
  encodeLanFrame,
  encryptEnvelope,
  encryptUnlockKey,
  generateNonce,
  KEY_BYTES,
  parseLanFrame,
  type CryptoPrimitives,
} from '@unlatch/protocol';
import { encodeLocalFrame, parseLocalFrame } from './local/localFrames';
import { localRequestSchema } from './local/localMessages';

/** V8 allocates a function's inline caches only after several calls. */
const ITERATION_COUNT = 12;

function roundTripLocalRequest(): void {
  const frame = encodeLocalFrame({
    type: 'authenticate',
    kind: 'sudo',
    user: 'user',
    command: 'command',
  });
  for (const payload of createFrameDecoder()(frame)) {
    parseLocalFrame(localRequestSchema, payload);
  }
}

function roundTripUnlockReply(crypto: CryptoPrimitives): void {
  const key = crypto.generateRandomBytes(KEY_BYTES);
  const keyPair = crypto.generateKeyPair();
  const reqId = crypto.generateUuid();
  const nonce = generateNonce(crypto);
  const binding = { pairingKey: key, reqId, nonce };
  const unlockKey = encryptUnlockKey(crypto, keyPair.publicKey, binding, key);
  const endpointId = deriveEndpointId(crypto, key);
  const envelope = encryptEnvelope(
    crypto,
    key,
    { to: endpointId, from: endpointId, reqId, ts: 0 },
    { type: 'unlockReply', reqId, nonce, unlockKey, remainingMs: 0 },
  );
  for (const payload of createFrameDecoder()(encodeLanFrame(envelope))) {
    parseLanFrame(payload);
  }
  decryptEnvelope(crypto, key, envelope);
  decryptUnlockKey(crypto, keyPair, binding, unlockKey);
}

/**
 * Runs the parsers and algorithms of an unlock on discarded values. zod, OpenSSL and V8 initialize
 * on first use, which would otherwise delay the sign-in after each boot.
 */
export function warmUpUnlockPath(crypto: CryptoPrimitives): void {
  for (let index = 0; index < ITERATION_COUNT; index += 1) {
    roundTripLocalRequest();
    roundTripUnlockReply(crypto);
  }
}
