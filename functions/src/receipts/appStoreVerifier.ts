import { X509Certificate } from '@peculiar/x509';
import { warn } from 'firebase-functions/logger';
import * as z from 'zod';
import { verifyAppStoreSignature } from './appStoreSignature';
import type { ProductCatalog, StoreVerifier } from './storeVerifier';

/** `rootCertificate` is Apple's root, as PEM or base64 DER. */
export function createAppStoreVerifier(
  rootCertificate: string,
  catalog: ProductCatalog,
): StoreVerifier {
  const trustedRoot = new X509Certificate(rootCertificate);
  const transactionSchema = z.object({
    bundleId: z.literal(catalog.applicationId),
    productId: z.literal(catalog.productIds),
    // App Review and TestFlight buy in the sandbox, against the production backend.
    environment: z.enum(['Production', 'Sandbox']),
    originalTransactionId: z.string(),
    signedDate: z.number(),
    expiresDate: z.number(),
    revocationDate: z.number().optional(),
  });

  return async signedTransaction => {
    try {
      const transaction = transactionSchema.parse(
        await verifyAppStoreSignature(signedTransaction, trustedRoot),
      );
      const isRevoked = transaction.revocationDate !== undefined;
      return {
        purchaseId: `appStore:${transaction.environment}:${transaction.originalTransactionId}`,
        expiresAt: isRevoked ? 0 : transaction.expiresDate,
        issuedAt: transaction.signedDate,
      };
    } catch (error) {
      // Verification does no I/O, so each error describes the receipt or the configuration.
      warn(`signedTransaction was rejected: ${error}`);
      return null;
    }
  };
}
