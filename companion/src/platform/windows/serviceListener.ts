import { createFrameDecoder } from '@unlatch/protocol';
import { Duplex, type Readable, type Writable } from 'node:stream';
import type { LocalListener, LocalListenerOptions } from '../platform';
import {
  encodeServiceFrame,
  FRAME_TYPES,
  MAX_DATA_BYTES,
  parseServiceFrame,
  type ServiceFrame,
} from './serviceFrames';

export interface ServiceListenerOptions extends Pick<
  LocalListenerOptions,
  'onClient' | 'onShutdownRequest'
> {
  /** The daemon's standard input. The service closes it to stop the daemon. */
  input: Readable;
  /** The daemon's standard output. */
  output: Writable;
  onSuspend(): void;
}

function createClientStream(connectionId: number, output: Writable): Duplex {
  return new Duplex({
    // The listener pushes data as it arrives.
    read() {},
    write(chunk: Buffer, _encoding, callback) {
      for (let offset = 0; offset < chunk.length; offset += MAX_DATA_BYTES) {
        const data = chunk.subarray(offset, offset + MAX_DATA_BYTES);
        output.write(encodeServiceFrame(FRAME_TYPES.data, connectionId, data));
      }
      callback();
    },
    destroy(error, callback) {
      output.write(encodeServiceFrame(FRAME_TYPES.close, connectionId));
      callback(error);
    },
  });
}

/**
 * Accepts the clients of the named pipe. The service owns the pipe, establishes each client's role
 * and multiplexes the connections over `input` and `output`.
 */
export function listenThroughService(
  options: ServiceListenerOptions,
): LocalListener {
  const { input, output } = options;
  const streams = new Map<number, Duplex>();

  function openConnection(connectionId: number, role: string): void {
    const stream = createClientStream(connectionId, output);
    if (role !== 'system' && role !== 'administrator') {
      stream.destroy();
      return;
    }
    streams.set(connectionId, stream);
    stream.once('close', () => streams.delete(connectionId));
    options.onClient(stream, { role });
  }

  function handleFrame({ type, connectionId, data }: ServiceFrame): void {
    switch (type) {
      case FRAME_TYPES.open:
        openConnection(connectionId, data.toString());
        break;
      case FRAME_TYPES.data:
        streams.get(connectionId)?.push(data);
        break;
      case FRAME_TYPES.close:
        streams.get(connectionId)?.push(null);
        break;
      case FRAME_TYPES.suspend:
        options.onSuspend();
        break;
    }
  }

  const decodeChunk = createFrameDecoder();
  input.on('data', chunk => {
    for (const payload of decodeChunk(chunk)) {
      handleFrame(parseServiceFrame(payload));
    }
  });
  input.on('end', options.onShutdownRequest);

  return {
    // One pipe serves every user.
    setPairedUsers: async () => {},
    close: async () => {
      input.destroy();
    },
  };
}
