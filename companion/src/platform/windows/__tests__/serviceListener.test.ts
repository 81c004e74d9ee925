import { createFrameDecoder, MAX_FRAME_BYTES } from '@unlatch/protocol';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setImmediate as flushEvents } from 'node:timers/promises';
import {
  encodeServiceFrame,
  FRAME_TYPES,
  parseServiceFrame,
} from '../serviceFrames';
import { listenThroughService } from '../serviceListener';

function startListener() {
  const options = {
    input: new PassThrough(),
    output: new PassThrough(),
    onClient: jest.fn(),
    onShutdownRequest: jest.fn(),
    onSuspend: jest.fn(),
  };
  const listener = listenThroughService(options);

  const outputFrames = [];
  const decodeChunk = createFrameDecoder();
  options.output.on('data', chunk =>
    outputFrames.push(...decodeChunk(chunk).map(parseServiceFrame)),
  );

  async function sendFrame(type, connectionId, data = '') {
    options.input.write(
      encodeServiceFrame(type, connectionId, Buffer.from(data)),
    );
    await flushEvents();
  }

  async function connectClient(connectionId, role = 'system') {
    await sendFrame(FRAME_TYPES.open, connectionId, role);
    const [stream, caller] = options.onClient.mock.lastCall;
    return { stream, caller };
  }

  return { ...options, listener, outputFrames, sendFrame, connectClient };
}

it.each(['system', 'administrator'])(
  'reports a client in the role %s',
  async role => {
    const { caller } = await startListener().connectClient(1, role);

    expect(caller).toEqual({ role });
  },
);

it('disconnects a client with an unknown role', async () => {
  const { sendFrame, onClient, outputFrames } = startListener();

  await sendFrame(FRAME_TYPES.open, 1, 'user');

  expect(onClient).not.toHaveBeenCalled();
  expect(outputFrames).toMatchObject([
    { type: FRAME_TYPES.close, connectionId: 1 },
  ]);
});

it('delivers to a client only the data of its own connection', async () => {
  const { connectClient, sendFrame } = startListener();
  const { stream } = await connectClient(1);
  await connectClient(2);

  await sendFrame(FRAME_TYPES.data, 1, 'first ');
  await sendFrame(FRAME_TYPES.data, 2, 'other');
  await sendFrame(FRAME_TYPES.data, 1, 'second');
  await sendFrame(FRAME_TYPES.close, 1);

  expect(await text(stream)).toBe('first second');
});

it('sends the last response before it closes the connection', async () => {
  const { connectClient, outputFrames } = startListener();
  const { stream } = await connectClient(7);

  stream.end('response', () => stream.destroy());
  await once(stream, 'close');

  expect(outputFrames).toMatchObject([
    { type: FRAME_TYPES.data, connectionId: 7, data: Buffer.from('response') },
    { type: FRAME_TYPES.close, connectionId: 7 },
  ]);
});

it('splits a response that exceeds one frame', async () => {
  const { connectClient, outputFrames } = startListener();
  const { stream } = await connectClient(1);
  const response = randomBytes(MAX_FRAME_BYTES + 1);

  stream.write(response);
  await flushEvents();

  expect(Buffer.concat(outputFrames.map(frame => frame.data))).toEqual(
    response,
  );
});

it('keeps serving after data arrives for a connection that it has closed', async () => {
  const { connectClient, sendFrame, onClient } = startListener();
  const { stream } = await connectClient(1);
  stream.destroy();

  await sendFrame(FRAME_TYPES.data, 1, 'late');
  await connectClient(2);

  expect(onClient).toHaveBeenCalledTimes(2);
});

it('reports a suspend', async () => {
  const { sendFrame, onSuspend } = startListener();

  await sendFrame(FRAME_TYPES.suspend, 0);

  expect(onSuspend).toHaveBeenCalledTimes(1);
});

it('requests a shutdown when the service closes the input', async () => {
  const { input, onShutdownRequest } = startListener();

  input.end();
  await flushEvents();

  expect(onShutdownRequest).toHaveBeenCalledTimes(1);
});

it('releases the input when it is closed, so that the process can exit', async () => {
  const { input, listener } = startListener();

  await listener.close();

  expect(input.destroyed).toBe(true);
});
