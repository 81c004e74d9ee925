import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';
import {
  DEVELOPER_RELATIONS_OID,
  RECEIPT_SIGNING_OID,
} from '../appStoreSignature';

const IS_CRITICAL = false;
const ASN1_NULL = Uint8Array.of(0x05, 0x00);

export const CA_EXTENSION = new BasicConstraintsExtension(true);
export const INTERMEDIATE_MARKER = new Extension(
  DEVELOPER_RELATIONS_OID,
  IS_CRITICAL,
  ASN1_NULL,
);
const LEAF_MARKER = new Extension(RECEIPT_SIGNING_OID, IS_CRITICAL, ASN1_NULL);

export function generateSigningKeys(namedCurve = 'P-256') {
  return crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, [
    'sign',
    'verify',
  ]);
}

function createCertificate(parameters) {
  return X509CertificateGenerator.create({
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2022-01-01'),
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    ...parameters,
  });
}

/** Generates a chain shaped like the App Store's, valid in 2020 and 2021. The arguments override certificate fields. */
export async function generateChain({ intermediate = {}, leaf = {} } = {}) {
  const rootKeys = await generateSigningKeys('P-384');
  const intermediateKeys = await generateSigningKeys('P-384');
  const leafKeys = await generateSigningKeys();
  const certificates = await Promise.all([
    createCertificate({
      subject: 'CN=Leaf',
      issuer: 'CN=Intermediate',
      publicKey: leafKeys.publicKey,
      signingKey: intermediateKeys.privateKey,
      extensions: [LEAF_MARKER],
      ...leaf,
    }),
    createCertificate({
      subject: 'CN=Intermediate',
      issuer: 'CN=Root',
      publicKey: intermediateKeys.publicKey,
      signingKey: rootKeys.privateKey,
      extensions: [CA_EXTENSION, INTERMEDIATE_MARKER],
      ...intermediate,
    }),
    createCertificate({
      subject: 'CN=Root',
      issuer: 'CN=Root',
      publicKey: rootKeys.publicKey,
      signingKey: rootKeys.privateKey,
      extensions: [CA_EXTENSION],
    }),
  ]);
  const x5c = certificates.map(certificate => certificate.toString('base64'));
  return { x5c, rootCertificate: x5c[2], signingKey: leafKeys.privateKey };
}

export function signTransaction({ x5c, signingKey }, transaction) {
  return new SignJWT(transaction)
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(signingKey);
}
