import { basename, dirname } from 'node:path';

/** The size of `sun_path` on macOS, less the terminator. Node truncates a longer path silently. */
const MAX_SOCKET_PATH_BYTES = 103;

/**
 * Returns a path to `socketPath` that fits in a socket address. For a long path, this changes the
 * working directory permanently, because a server unlinks the relative path when it closes.
 */
export function prepareSocketAddress(socketPath: string): string {
  if (Buffer.byteLength(socketPath) <= MAX_SOCKET_PATH_BYTES) {
    return socketPath;
  }
  process.chdir(dirname(socketPath));
  return basename(socketPath);
}
