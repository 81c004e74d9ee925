import { existsSync } from 'node:fs';
import {
  pairOverTcp,
  startTestDaemon,
} from '../../../companion/src/__tests__/support/daemonFixture';

test.each([
  ['lock', false],
  ['sudo', true],
])('after an approved %s request, isLocked is %s', async (kind, isLocked) => {
  const companion = await startTestDaemon();
  const phone = await pairOverTcp(companion);
  companion.setLocked(true);
  companion.raiseRequest({ kind });
  await phone.approveNextRequest();
  expect(companion.getState()).toMatchObject({
    isLocked,
    lastRequest: { kind, outcome: 'approved' },
  });
});

test('subscribers see the confirmation code of a pairing', async () => {
  const companion = await startTestDaemon();
  const [state, phone] = await Promise.all([
    companion.waitForState(({ pairing }) => Boolean(pairing?.confirmationCode)),
    pairOverTcp(companion),
  ]);
  expect(state.pairing.confirmationCode).toBe(phone.keys.confirmationCode);
});

test('dispose deletes a temporary state directory', async () => {
  const companion = await startTestDaemon();
  await companion.dispose();
  expect(existsSync(companion.stateDirectory)).toBe(false);
});
