import { readInbox, waitForPush } from '../../../tests/support/cloud/emulators';
import {
  connectLinkedEndpoints,
  createTestEnvelope,
} from '../../../tests/support/cloud/endpoints';

test('no function requests anything from the metadata server', async () => {
  const { phone, companion } = await connectLinkedEndpoints();
  companion.relay.sendUnlockRequest(createTestEnvelope(companion, phone));
  await waitForPush(phone.pushToken);
  await phone.cloud.deleteAccount();

  expect((await readInbox()).metadataRequests).toEqual([]);
});
