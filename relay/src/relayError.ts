import * as z from 'zod';
import { errorDetailsSchema, type ErrorDetails } from '../contract';

export type RelayErrorCode =
  'unreachable' | 'refused' | 'rateLimited' | ErrorDetails['reason'];

/** Maps the Firebase error codes that an immediate retry cannot fix. */
const PERMANENT_ERROR_CODES: Record<string, RelayErrorCode> = {
  'auth/custom-token-mismatch': 'refused',
  'auth/invalid-custom-token': 'refused',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'refused',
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

/** Classifies a rejection of an Auth, Firestore or Functions call. */
export function getRelayErrorCode(error: unknown): RelayErrorCode {
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (firebaseError === undefined) {
    return 'unreachable';
  }
  return (
    firebaseError.details?.reason ??
    PERMANENT_ERROR_CODES[firebaseError.code] ??
    'unreachable'
  );
}
