import {
  CALLABLE_SCHEMAS,
  type CallableName,
  type ErrorDetails,
  type RequestOf,
  type ResponseOf,
} from '@unlatch/relay/contract';
import {
  HttpsError,
  onCall,
  type CallableOptions,
} from 'firebase-functions/https';
import * as z from 'zod';
import { parseClientNetwork, type Caller } from './caller';

/** The request fields that the owner types, with the reason that the app shows for each. */
const FIELD_ERROR_DETAILS: Record<string, ErrorDetails> = {
  email: { reason: 'invalidEmail' },
  code: { reason: 'wrongCode' },
};

export function createInputError(
  message: string,
  details: ErrorDetails | undefined,
): HttpsError {
  return new HttpsError('invalid-argument', message, details);
}

function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): RequestOf<Name> {
  const result = CALLABLE_SCHEMAS[name].request.safeParse(data);
  if (!result.success) {
    const fieldName = String(result.error.issues[0]?.path[0]);
    throw createInputError(
      z.prettifyError(result.error),
      FIELD_ERROR_DETAILS[fieldName],
    );
  }
  return result.data as RequestOf<Name>;
}

/** `handleRequest` runs only for input that satisfies the callable's request schema. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handleRequest: (
    request: RequestOf<Name>,
    caller: Caller,
  ) => Promise<ResponseOf<Name>>,
  options: CallableOptions = {},
) {
  return onCall(options, async ({ data, auth, rawRequest }) =>
    handleRequest(parseRequest(name, data), {
      auth,
      network: parseClientNetwork(rawRequest.get('x-forwarded-for')),
    }),
  );
}
