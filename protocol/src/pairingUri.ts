import * as z from 'zod';
import { MAX_ADDRESS_COUNT, PROTOCOL_VERSION } from './constants';
import { hexIdSchema, ipAddressSchema, portSchema } from './fieldSchemas';
import { parsePairingCode } from './pairingCode';

const PAIRING_URI_PREFIX = 'unlatch://pair?';

const versionSchema = z.int().positive();
const endpointSchema = z.object({
  companionId: hexIdSchema,
  lanPort: portSchema,
  addresses: z.array(ipAddressSchema).max(MAX_ADDRESS_COUNT),
});

/** The content of the QR code. */
export interface PairingPayload extends z.infer<typeof endpointSchema> {
  pairingCode: string;
}

export type PairingUriParseResult =
  | { status: 'valid'; payload: PairingPayload }
  | { status: 'notPairingUri' }
  | { status: 'malformed' }
  | { status: 'unsupportedVersion'; peerVersion: number };

export function formatPairingUri(payload: PairingPayload): string {
  const query = new URLSearchParams({
    v: String(PROTOCOL_VERSION),
    code: payload.pairingCode,
    id: payload.companionId,
    port: String(payload.lanPort),
  });
  for (const address of payload.addresses) {
    query.append('host', address);
  }
  return PAIRING_URI_PREFIX + query.toString();
}

export function parsePairingUri(text: string): PairingUriParseResult {
  const uri = text.trim().toLowerCase();
  if (!uri.startsWith(PAIRING_URI_PREFIX)) {
    return { status: 'notPairingUri' };
  }
  const query = new URLSearchParams(uri.slice(PAIRING_URI_PREFIX.length));
  const version = versionSchema.safeParse(Number(query.get('v')));
  if (version.success && version.data !== PROTOCOL_VERSION) {
    return { status: 'unsupportedVersion', peerVersion: version.data };
  }
  const code = parsePairingCode(query.get('code') ?? '');
  const endpoint = endpointSchema.safeParse({
    companionId: query.get('id'),
    lanPort: Number(query.get('port')),
    addresses: query.getAll('host'),
  });
  if (!version.success || code.status !== 'valid' || !endpoint.success) {
    return { status: 'malformed' };
  }
  return {
    status: 'valid',
    payload: { pairingCode: code.pairingCode, ...endpoint.data },
  };
}
