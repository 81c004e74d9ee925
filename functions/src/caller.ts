import { decodeBase64, deriveEndpointId } from '@unlatch/protocol';
import { getAuth } from 'firebase-admin/auth';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';
import { hash } from 'node:crypto';

export type Role = 'phone' | 'companion';

export interface Identity {
  userId: string;
  endpointId: string;
}

export interface Caller {
  auth: CallableRequest['auth'];
  /** An IPv4 address or an IPv6 /64 network. Null if the request passed through no proxy. */
  network: string | null;
}

/** Google's front end appends the peer's address; a client can forge the entries before it. */
export function parseClientNetwork(
  forwardedForHeader: string | undefined,
): string | null {
  const addressText = forwardedForHeader?.split(',').at(-1)?.trim();
  if (addressText === undefined || !ipaddr.isValid(addressText)) {
    return null;
  }
  const address = ipaddr.process(addressText);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

export function requireRole({ auth }: Caller, role: Role): Identity {
  if (auth === undefined) {
    throw new HttpsError('unauthenticated', 'request has no ID token');
  }
  if (auth.token.role !== role) {
    throw new HttpsError(
      'permission-denied',
      `role claim is ${auth.token.role}, expected ${role}`,
    );
  }
  return { userId: auth.uid, endpointId: auth.token.endpointId };
}

/** `relaySecret` is base64. */
export function computeEndpointId(relaySecret: string): string {
  return deriveEndpointId(
    { computeSha256: data => hash('sha256', data, 'buffer') },
    decodeBase64(relaySecret),
  );
}

export async function issueCustomToken(
  role: Role,
  { userId, endpointId }: Identity,
): Promise<{ customToken: string }> {
  const claims = { role, endpointId };
  return { customToken: await getAuth().createCustomToken(userId, claims) };
}
