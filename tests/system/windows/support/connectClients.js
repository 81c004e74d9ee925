/** Runs on Windows Node. Prints the response type of each valid client among invalid ones. */
const { closeSync, openSync, readSync, writeSync } = require('node:fs');

const PIPE_PATH = String.raw`\\.\pipe\ProtectedPrefix\Administrators\Unlatch`;
const VALID_CLIENT_COUNT = 20;
const LENGTH_PREFIX_BYTES = 4;
const STATUS_REQUEST = '\0\0\0\x0ftype=getStatus\0';
const OVERSIZED_LENGTH_PREFIX = Buffer.alloc(LENGTH_PREFIX_BYTES, 0xff);

/** Not `net.connect`: its concurrent waits for a busy pipe crash the server of Wine 8. */
function openPipe() {
  while (true) {
    try {
      return openSync(PIPE_PATH, 'r+');
    } catch (error) {
      if (error.code !== 'EBUSY') {
        throw error;
      }
    }
  }
}

function readResponseType(descriptor) {
  const frame = Buffer.alloc(4096);
  readSync(descriptor, frame);
  const fields = frame.toString('utf8', LENGTH_PREFIX_BYTES).split('\0');
  return fields.find(field => field.startsWith('type='));
}

const descriptors = Array.from({ length: VALID_CLIENT_COUNT }, () => {
  closeSync(openPipe());
  writeSync(openPipe(), OVERSIZED_LENGTH_PREFIX);
  const descriptor = openPipe();
  writeSync(descriptor, STATUS_REQUEST);
  return descriptor;
});
for (const descriptor of descriptors) {
  console.log(readResponseType(descriptor));
}
