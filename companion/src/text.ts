const CONTROL_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;
const ELLIPSIS = '…';

/** Replaces the characters that can move a terminal's cursor, break a line or reorder text. */
export function sanitizeText(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '\uFFFD');
}

/** Limits `text` to `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const prefix = text.slice(0, maxLength - ELLIPSIS.length);
  return prefix.replace(/\p{Surrogate}$/u, '') + ELLIPSIS;
}
