import { setImmediate, setTimeout } from 'node:timers/promises';

// Loading a test file blocks the event loop for longer than a server's keep-alive timeout. Without
// one full loop iteration, `fetch` reuses a closed connection of the previous file and fails.
beforeAll(async () => {
  await setTimeout(0);
  await setImmediate();
});
