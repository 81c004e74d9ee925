/** Runs on Windows Node. Prints the response type of each valid client among invalid ones. */
const { connect } = require('node:net');
const { buffer } = require('node:stream/consumers');

const PIPE_PATH = String.raw`\\.\pipe\ProtectedPrefix\Administrators\Unlatch`;
const VALID_CLIENT_COUNT = 20;
const LENGTH_PREFIX_BYTES = 4;
const STATUS_REQUEST = '\0\0\0\x0ftype=getStatus\0';
const OVERSIZED_FRAME = Buffer.alloc(100_000, 0xff);

function disconnectAtOnce() {
  const socket = connect(PIPE_PATH, () => socket.destroy());
}

function sendOversizedFrame() {
  // The daemon disconnects before the write completes.
  const socket = connect(PIPE_PATH).on('error', () => {});
  socket.resume().write(OVERSIZED_FRAME);
}

async function printResponseType() {
  const socket = connect(PIPE_PATH);
  socket.write(STATUS_REQUEST);
  const frame = await buffer(socket);
  const fields = frame.toString('utf8', LENGTH_PREFIX_BYTES).split('\0');
  console.log(fields.find(field => field.startsWith('type=')));
}

for (let index = 0; index < VALID_CLIENT_COUNT; index++) {
  disconnectAtOnce();
  sendOversizedFrame();
  printResponseType();
}
