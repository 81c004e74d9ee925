import {
  createFrameDecoder,
  encodeLanFrame,
  parseLanFrame,
} from '@unlatch/protocol';
import { EventEmitter, once } from 'node:events';
import { connect } from 'node:net';

/** The phone's end of a local connection or of the relay. */
export class PhoneLink {
  /** Received frames that no test has read yet. */
  frames = [];
  isClosed = false;
  /** Set by the functions that open a local connection. */
  hello = null;
  private readonly events = new EventEmitter();

  constructor(
    readonly sendFrame,
    readonly close = () => {},
  ) {}

  receiveFrame(frame) {
    this.frames.push(frame);
    this.events.emit('change');
  }

  handleClose() {
    this.isClosed = true;
    this.events.emit('change');
  }

  async readFrame() {
    while (this.frames.length === 0) {
      if (this.isClosed) {
        throw new Error('link closed before the next frame');
      }
      await once(this.events, 'change');
    }
    return this.frames.shift();
  }

  async waitForClose() {
    while (!this.isClosed) {
      await once(this.events, 'change');
    }
  }
}

/** Connects to the protocol logic without a socket. Frames are delivered synchronously. */
export function openMemoryLink(companion, remoteAddress = 'phone') {
  const link = new PhoneLink(
    frame => connection.receiveFrame(frame),
    () => connection.handleClose(),
  );
  const connection = companion.lan.acceptConnection({
    remoteAddress,
    sendFrame: frame => link.receiveFrame(frame),
    close: () => link.handleClose(),
  });
  link.hello = link.frames.shift();
  return link;
}

export async function openTcpLink(lanPort) {
  const socket = connect({ port: lanPort, host: '127.0.0.1', noDelay: true });
  const link = new PhoneLink(
    frame => socket.write(encodeLanFrame(frame)),
    () => socket.destroy(),
  );
  const decodeChunk = createFrameDecoder();
  socket.on('data', chunk => {
    for (const payload of decodeChunk(chunk)) {
      link.receiveFrame(parseLanFrame(payload));
    }
  });
  socket.on('error', () => {});
  socket.on('close', () => link.handleClose());
  link.hello = await link.readFrame();
  return Object.assign(link, { socket });
}
