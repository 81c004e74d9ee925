import { disableNetwork, terminate } from 'firebase/firestore';
import { Session } from 'node:inspector/promises';
import { EMULATOR_CONFIG } from '../../../dev/cloud/cloudAddress';
import { createFirebaseClient } from '../firebaseClient';

const INSTANCE_COUNT = 20;
/** A retained instance occupies about 850 kB. */
const MAX_BYTES_PER_INSTANCE = 300_000;

async function measureHeapBytes() {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  session.disconnect();
  return process.memoryUsage().heapUsed;
}

// This depends on the patch of @firebase/firestore in patches/.
test('a terminated Firestore instance is released', async () => {
  const client = createFirebaseClient(EMULATOR_CONFIG, { appName: 'test' });
  const initialBytes = await measureHeapBytes();

  for (let index = 0; index < INSTANCE_COUNT; index += 1) {
    const firestore = client.createFirestore();
    // Initializes the instance without opening a connection.
    await disableNetwork(firestore);
    await terminate(firestore);
  }

  const growthBytes = (await measureHeapBytes()) - initialBytes;
  await client.close();
  expect(growthBytes).toBeLessThan(INSTANCE_COUNT * MAX_BYTES_PER_INSTANCE);
});
