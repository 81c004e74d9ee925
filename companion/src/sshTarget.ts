import { formatSshTarget, MAX_NAME_LENGTH } from '@unlatch/protocol';
import { CompanionError } from './companionError';
import { sanitizeText, truncateText } from './text';

export interface SshTarget {
  user: string;
  hostname: string;
}

/** Splits at the last `@`, as ssh does, because a remote user name may contain one. */
export function splitSshTarget(text: string): SshTarget {
  const separatorIndex = text.lastIndexOf('@');
  return {
    user: text.slice(0, Math.max(separatorIndex, 0)).trim(),
    hostname: text.slice(separatorIndex + 1).trim(),
  };
}

/** Returns the text by which targets are compared. Host names are case-insensitive. */
export function normalizeSshTarget({ user, hostname }: SshTarget): string {
  return formatSshTarget({ user, hostname: hostname.toLowerCase() });
}

function findValidationError({ user, hostname }: SshTarget): string | null {
  if (user === '' || hostname === '' || user.includes('://')) {
    return 'Write it as user@host, such as deploy@server.example.com.';
  }
  if (user.length > MAX_NAME_LENGTH || hostname.length > MAX_NAME_LENGTH) {
    return `The user and the host can each have ${MAX_NAME_LENGTH} characters.`;
  }
  if (/^[^:]+:\d+$/.test(hostname)) {
    return 'Leave out the port.';
  }
  if (/[\s/]/.test(hostname)) {
    return 'A host name has no spaces or slashes.';
  }
  return null;
}

/** @throws CompanionError `invalidInput` unless `text` is `<remoteUser>@<hostname>`. */
export function parseSshTarget(text: string): SshTarget {
  const target = splitSshTarget(text);
  const validationError = findValidationError(target);
  if (validationError !== null) {
    const quotedText = sanitizeText(truncateText(text, MAX_NAME_LENGTH));
    throw new CompanionError(
      'invalidInput',
      `"${quotedText}" is not an SSH host. ${validationError}`,
    );
  }
  return target;
}
