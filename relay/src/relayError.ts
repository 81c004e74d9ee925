import * as z from 'zod';
import { errorDetailsSchema, type ErrorDetails } from '../contract';

export type RelayErrorCode =
  'unreachable' | 'refused' | 'rateLimited' | ErrorDetails['reason'];

/** An immediate retry can fix only `unreachable`. */
const RELAY_CODE_BY_FIREBASE_CODE: Record<string, RelayErrorCode> = {
  'auth/internal-error': 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/too-many-requests': 'rateLimited',
  'functions/invalid-argument': 'refused',
  'functions/not-found': 'refused',
  'functions/permission-denied': 'refused',
  'functions/resource-exhausted': 'rateLimited',
  'functions/unauthenticated': 'refused',
  'invalid-argument': 'refused',
  'permission-denied': 'refused',
  unauthenticated: 'refused',
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: errorDetailsSchema.optional().catch(undefined),
});

/** Auth derives codes from the server's message, as for a wrong `apiKey`, so its refusals cannot be listed. */
function classifyUnlistedCode(firebaseCode: string): RelayErrorCode {
  return firebaseCode.startsWith('auth/') ? 'refused' : 'unreachable';
}

/** Classifies a rejection of an Auth, Firestore or Functions call. */
export function getRelayErrorCode(error: unknown): RelayErrorCode {
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (firebaseError === undefined) {
    return 'unreachable';
  }
  return (
    firebaseError.details?.reason ??
    RELAY_CODE_BY_FIREBASE_CODE[firebaseError.code] ??
    classifyUnlistedCode(firebaseError.code)
  );
}
