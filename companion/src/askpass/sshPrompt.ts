/**
 * In a keyboard-interactive prompt the server controls the text after `(user@host) `. Each pattern
 * therefore matches the whole prompt, and its target has no whitespace and no parenthesis.
 */
const PASSWORD_PROMPT_PATTERNS = [
  /^([^\s()]+@[^\s()@]+)'s password: $/,
  /^\(([^\s()]+@[^\s()@]+)\) Password(?: for \S+)?: ?$/,
];

const HOST_KEY_PROMPT_PATTERN = /(\(yes\/no.*\)[?:]|^Please type 'yes'.*:) $/;
/** Git also runs SSH_ASKPASS, for HTTPS remotes. */
const GIT_USERNAME_PROMPT_PATTERN = /^Username for '.*': $/;

/** Returns `user@host` if `prompt` asks for the account password of that target, and otherwise null. */
export function parsePasswordPrompt(prompt: string): string | null {
  const matches = PASSWORD_PROMPT_PATTERNS.map(pattern => pattern.exec(prompt));
  return matches.find(match => match !== null)?.[1] ?? null;
}

/** True if the response to `prompt` is not a secret. */
export function shouldEchoResponse(prompt: string): boolean {
  return (
    HOST_KEY_PROMPT_PATTERN.test(prompt) ||
    GIT_USERNAME_PROMPT_PATTERN.test(prompt)
  );
}
