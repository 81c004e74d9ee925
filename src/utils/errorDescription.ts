const MAX_DESCRIPTION_LENGTH = 4000;

/** Text that may be a key, a token, a pairing code, a sign-in code or an e-mail address. */
const SENSITIVE_PATTERNS = [
  /unlatch:\/\/\S+/gi,
  /[\w.+-]+@[\w-]+\.[\w.-]+/g,
  /[\w+/-]{22,}={0,2}/g,
  /\b[0-9A-Z]{16}\b/g,
  /\b[0-9a-z]{4}(-[0-9a-z]{4}){3}\b/gi,
  /\b\d{6}\b/g,
];

function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (redacted, pattern) => redacted.replace(pattern, '[redacted]'),
    text.slice(0, MAX_DESCRIPTION_LENGTH),
  );
}

/** Returns the redacted message of `error`, followed by its stack frames, which contain no values. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return redactText(String(error));
  }
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return [`${error.name}: ${redactText(error.message)}`, ...stackFrames]
    .join('\n')
    .slice(0, MAX_DESCRIPTION_LENGTH);
}
