import { unlockNow } from '../../../src/store/thunks/unlockNowThunks';
import { USER } from '../support/installation';
import { startDisplay } from '../support/lockers';
import { startPairedComputer } from '../support/pairedComputer';
import { startSudo } from '../support/prompts';
import { releaseResources } from '../support/resources';

const LOCKED_HINT_COMMAND = `loginctl show-session --property=LockedHint --value $(loginctl show-user ${USER} --property=Sessions --value)`;

let computer;
let phone;

beforeEach(async () => {
  ({ computer, phone } = await startPairedComputer());
});
afterEach(releaseResources);

/** xss-lock connects i3lock to the logind session, as a desktop environment does for its locker. */
async function startLockedSession() {
  const selectDisplay = await startDisplay(computer);
  await computer.runScript(
    `systemd-run --uid=${USER} --property=PAMName=login bash -c '${selectDisplay}; exec xss-lock -- i3lock --nofork'`,
  );
  await computer.waitForScript(
    `loginctl lock-sessions; ${LOCKED_HINT_COMMAND} | grep yes`,
  );
}

describe('Unlock now', () => {
  beforeEach(startLockedSession);

  test('ends the locker after an approval', async () => {
    await phone.store.dispatch(unlockNow(phone.device.id));

    await phone.approveNextRequest();

    await computer.waitForScript('! pgrep --exact i3lock');
    expect(phone.requestStates).toEqual(['approved']);
  });

  test('leaves the session locked after a denial', async () => {
    await phone.store.dispatch(unlockNow(phone.device.id));

    await phone.denyNextRequest();

    expect(await computer.runScript(LOCKED_HINT_COMMAND)).toBe('yes');
  });

  test('raises no request once the session is unlocked', async () => {
    await computer.waitForScript(
      `loginctl unlock-sessions; ${LOCKED_HINT_COMMAND} | grep no`,
    );

    await phone.store.dispatch(unlockNow(phone.device.id));

    expect(phone.requestStates).toEqual([]);
  });
});

test('a suspend cancels the pending request', async () => {
  // logind then writes the sleep state to a regular file, so the host keeps running.
  await computer.runScript(
    'mount -t tmpfs tmpfs /sys/power && echo mem > /sys/power/state',
  );
  await startSudo(computer);
  const request = await phone.waitForRequest();
  await computer.waitForScript("journalctl --grep='became a monitor'");

  await computer.runScript('systemctl suspend');

  expect(await phone.waitForFinalState(request)).toBe('cancelled');
});
