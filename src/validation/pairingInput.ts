import {
  DEFAULT_LAN_PORT,
  parsePairingCode,
  parsePairingUri,
  portSchema,
} from '@unlatch/protocol';
import * as z from 'zod';
import { getVersionFailure } from '../services/transport/connectionError';
import type { PairingTarget } from '../types/pairing';
import { hostSchema, rejectInput, requiredTextSchema } from './fieldSchemas';

export type ScanResult =
  | { status: 'valid'; target: PairingTarget }
  | { status: 'foreignCode' | 'appOutdated' | 'companionOutdated' };

export function parseScannedText(text: string): ScanResult {
  const uri = parsePairingUri(text);
  switch (uri.status) {
    case 'valid': {
      const { addresses, ...target } = uri.payload;
      return { status: 'valid', target: { ...target, hosts: addresses } };
    }
    case 'unsupportedVersion':
      return { status: getVersionFailure(uri.peerVersion) };
    case 'malformed':
    case 'notPairingUri':
      return { status: 'foreignCode' };
  }
}

/** Accepts the pairing code, or the pasted pairing URI. */
const codeFieldSchema = requiredTextSchema.transform(
  (text, context): PairingTarget => {
    const scan = parseScannedText(text);
    if (scan.status === 'valid') {
      return scan.target;
    }
    const code = parsePairingCode(text);
    if (code.status !== 'valid') {
      return rejectInput(
        context,
        code.status === 'invalidLength'
          ? 'pairingCodeLength'
          : 'pairingCodeCharacter',
      );
    }
    return {
      pairingCode: code.pairingCode,
      hosts: [],
      lanPort: DEFAULT_LAN_PORT,
    };
  },
);

const endpointSchema = z.object({
  hosts: z.array(hostSchema),
  lanPort: portSchema,
});

/** Accepts an empty field, `host`, `host:port` or `[ipv6]:port`. */
const addressFieldSchema = z.string().transform((text, context) => {
  const address = text.replace(/\s/g, '').replace(/,/g, '.');
  if (address === '') {
    return undefined;
  }
  const [, hostText = address, port = DEFAULT_LAN_PORT] =
    /^([^:]+|\[.+\]):(\d+)$/.exec(address) ?? [];
  const host = hostText.replace(/^\[|\]$/g, '');
  return (
    endpointSchema.safeParse({ hosts: [host], lanPort: Number(port) }).data ??
    rejectInput(context, 'addressInvalid')
  );
});

export const manualPairingFormSchema = z
  .object({ code: codeFieldSchema, address: addressFieldSchema })
  .transform(({ code, address }): PairingTarget => ({ ...code, ...address }));

export type ManualPairingFormInput = z.input<typeof manualPairingFormSchema>;
