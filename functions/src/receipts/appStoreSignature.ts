import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import {
  compactVerify,
  decodeJwt,
  decodeProtectedHeader,
  importX509,
} from 'jose';
import assert from 'node:assert';
import * as z from 'zod';

// Apple's root also certifies developers' keys. Only these extensions identify the App Store's.
export const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
export const DEVELOPER_RELATIONS_OID = '1.2.840.113635.100.6.2.1';

const ALGORITHM = 'ES256';

const headerSchema = z.object({
  x5c: z.tuple([z.base64(), z.base64(), z.base64()]),
});
const payloadSchema = z.looseObject({ signedDate: z.number() });

/**
 * Returns the payload of a JWS that the App Store signed, and throws for any other input.
 * `trustedRoot` replaces the root in the JWS's own chain.
 */
export async function verifyAppStoreSignature(
  jws: string,
  trustedRoot: X509Certificate,
): Promise<unknown> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const payload = payloadSchema.parse(decodeJwt(jws));
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);
  // A yearly subscription's transaction can outlive its certificate, so validity is checked at signing.
  const date = new Date(payload.signedDate);

  assert(
    await intermediate.verify({ publicKey: trustedRoot, date }),
    'intermediate certificate is not valid under trustedRoot at signedDate',
  );
  assert(
    intermediate.getExtension(BasicConstraintsExtension)?.ca,
    'intermediate certificate is not a CA',
  );
  assert(
    intermediate.getExtension(DEVELOPER_RELATIONS_OID),
    `intermediate certificate lacks extension ${DEVELOPER_RELATIONS_OID}`,
  );
  assert(
    await leaf.verify({ publicKey: intermediate, date }),
    'leaf certificate is not valid under the intermediate at signedDate',
  );
  assert(
    leaf.getExtension(RECEIPT_SIGNING_OID),
    `leaf certificate lacks extension ${RECEIPT_SIGNING_OID}`,
  );
  const signingKey = await importX509(leaf.toString('pem'), ALGORITHM);
  await compactVerify(jws, signingKey, { algorithms: [ALGORITHM] });
  return payload;
}
