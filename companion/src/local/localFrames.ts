import { decodeUtf8, encodeFrame, encodeUtf8 } from '@unlatch/protocol';
import type * as z from 'zod';
import { CompanionError } from '../companionError';
import type { LocalRequest, LocalResponse } from './localMessages';

const FIELD_TERMINATOR = '\0';

function encodeField(name: string, value: string): string {
  if (value.includes(FIELD_TERMINATOR)) {
    throw new CompanionError('invalidInput', `${name} contains a NUL byte`);
  }
  return `${name}=${value}${FIELD_TERMINATOR}`;
}

function parseField(field: string): [name: string, value: string] {
  const separatorIndex = field.indexOf('=');
  if (separatorIndex < 1) {
    throw new CompanionError('invalidInput', 'a field is not name=value');
  }
  return [field.slice(0, separatorIndex), field.slice(separatorIndex + 1)];
}

function parseFields(payload: Uint8Array): Record<string, string> {
  const text = decodeUtf8(payload);
  if (!text.endsWith(FIELD_TERMINATOR)) {
    throw new CompanionError('invalidInput', 'payload does not end with NUL');
  }
  const entries = text.slice(0, -1).split(FIELD_TERMINATOR).map(parseField);
  const fields = Object.fromEntries(entries);
  if (Object.keys(fields).length < entries.length) {
    throw new CompanionError('invalidInput', 'a field name is repeated');
  }
  return fields;
}

/** Returns the bytes to write to the local socket, length prefix included. */
export function encodeLocalFrame(
  message: LocalRequest | LocalResponse,
): Uint8Array {
  const fields = Object.entries(message)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => encodeField(name, String(value)));
  return encodeFrame(encodeUtf8(fields.join('')));
}

/**
 * Parses one payload from a FrameDecoder.
 * @throws CompanionError `invalidInput`, whose message never contains a field's value.
 */
export function parseLocalFrame<Message>(
  schema: z.ZodType<Message>,
  payload: Uint8Array,
): Message {
  const message = schema.safeParse(parseFields(payload));
  if (!message.success) {
    const descriptions = message.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new CompanionError('invalidInput', descriptions.join('; '));
  }
  return message.data;
}
