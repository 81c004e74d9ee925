import { decodeBase64 } from '@unlatch/protocol';
import { writeFile } from 'node:fs/promises';
import {
  createTemporaryDirectory,
  reconnectPhone,
  startTestDaemon,
} from '../../__tests__/support/daemonFixture';
import { TestPhone } from '../../__tests__/support/testPhone';
import { getStateFilePath } from '../fileStateStore';
import state from './fixtures/stateFormat1.json';
import phoneSecrets from './fixtures/stateFormat1Phone.json';

function createFixturePhone() {
  const [{ phoneId, channelKey, pairingKey }] = state.pairings;
  return Object.assign(new TestPhone(), {
    phoneId,
    keys: {
      channelKey: decodeBase64(channelKey),
      pairingKey: decodeBase64(pairingKey),
    },
    unlockKey: decodeBase64(phoneSecrets.unlockKey),
  });
}

test.each([
  ['login', 'dev-login-password'],
  ['ssh', 'ssh-password'],
])(
  'a state file of format 1 yields its %s password',
  async (kind, expectedPassword) => {
    const stateDirectory = await createTemporaryDirectory();
    await writeFile(getStateFilePath(stateDirectory), JSON.stringify(state));
    const daemon = await startTestDaemon({ stateDirectory });
    const phone = createFixturePhone();
    await reconnectPhone(phone, daemon.lanPort);

    const { result } = daemon.raiseRequest({ kind });
    await phone.approveNextRequest();
    expect((await result).password).toBe(expectedPassword);
  },
);
