import * as z from 'zod';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from './bytes';
import { IV_BYTES, MAX_CIPHERTEXT_LENGTH, PROTOCOL_VERSION } from './constants';
import type { CryptoPrimitives } from './cryptoPrimitives';
import { createBase64Schema, hexIdSchema, uuidSchema } from './fieldSchemas';
import { messageSchema, type Message } from './messages';

export const envelopeSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  to: hexIdSchema,
  from: hexIdSchema,
  reqId: uuidSchema,
  ct: z.string().max(MAX_CIPHERTEXT_LENGTH),
  iv: createBase64Schema(IV_BYTES),
  // `ts` and `state` are outside the AAD, so a relay can alter them.
  ts: z.int(),
  state: z.literal('cancelled').optional(),
});

export type Envelope = z.infer<typeof envelopeSchema>;
export type EnvelopeHeader = Pick<Envelope, 'to' | 'from' | 'reqId' | 'ts'>;

function encodeAad({ to, from, reqId }: EnvelopeHeader): Uint8Array {
  return encodeUtf8(`${PROTOCOL_VERSION}|${to}|${from}|${reqId}`);
}

export function encryptEnvelope(
  crypto: CryptoPrimitives,
  key: Uint8Array,
  header: EnvelopeHeader,
  message: Message,
): Envelope {
  const iv = crypto.generateRandomBytes(IV_BYTES);
  const ciphertext = crypto.encryptAesGcm(
    { key, iv, aad: encodeAad(header) },
    encodeUtf8(JSON.stringify(message)),
  );
  return {
    v: PROTOCOL_VERSION,
    to: header.to,
    from: header.from,
    reqId: header.reqId,
    ct: encodeBase64(ciphertext),
    iv: encodeBase64(iv),
    ts: header.ts,
  };
}

/**
 * Returns null for every envelope that a receiver must ignore: one that does not
 * authenticate under `key`, or whose message is malformed or of an unknown type.
 */
export function decryptEnvelope(
  crypto: CryptoPrimitives,
  key: Uint8Array,
  envelope: Envelope,
): Message | null {
  try {
    const plaintext = crypto.decryptAesGcm(
      { key, iv: decodeBase64(envelope.iv), aad: encodeAad(envelope) },
      decodeBase64(envelope.ct),
    );
    return messageSchema.parse(JSON.parse(decodeUtf8(plaintext)));
  } catch {
    return null;
  }
}
