import {
  changePasswordWithoutPam,
  NEW_PASSWORD,
  USER,
} from '../support/installation';
import { lockWithI3lock, lockWithXscreensaver } from '../support/lockers';
import { startPairedComputer } from '../support/pairedComputer';
import { ALL_PROMPTS, expectUnlock, PAM_PROMPTS } from '../support/promptTable';
import { releaseResources } from '../support/resources';

let computer;
let phone;

beforeEach(async () => {
  ({ computer, phone } = await startPairedComputer());
});
afterEach(releaseResources);

describe.each(ALL_PROMPTS)(
  '$program',
  ({ kind, prepareComputer, startPrompt }) => {
    beforeEach(() => prepareComputer?.({ computer, phone }));

    test('unlocks after an approval', async () => {
      const prompt = await startPrompt(computer);

      const request = await phone.approveNextRequest();

      expect(request).toMatchObject({ kind, user: USER });
      await expectUnlock(prompt);
    });

    test('accepts the typed password after a denial', async () => {
      const prompt = await startPrompt(computer);
      await phone.denyNextRequest();

      await prompt.typePassword();

      await expectUnlock(prompt);
    });

    test.each([
      ['stopped', 'systemctl stop unlatch'],
      ['hung', 'systemctl kill --signal=STOP unlatch'],
    ])(
      'accepts the typed password while the daemon is %s',
      async (_state, faultCommand) => {
        await computer.runScript(faultCommand);
        const prompt = await startPrompt(computer);

        await prompt.typePassword();

        await expectUnlock(prompt);
      },
    );
  },
);

describe.each(PAM_PROMPTS)('$program', ({ startPrompt }) => {
  test('accepts the typed password while the module is missing', async () => {
    await computer.runScript('rm /usr/local/lib/unlatch/pam_unlatch.so');
    const prompt = await startPrompt(computer);

    await prompt.typePassword();

    await expectUnlock(prompt);
  });

  test('accepts the typed password after the approval of a stale one', async () => {
    await changePasswordWithoutPam(computer);
    const prompt = await startPrompt(computer);
    await phone.approveNextRequest();

    await prompt.typePassword(NEW_PASSWORD);

    await expectUnlock(prompt);
  });
});

test.each([
  ['i3lock', lockWithI3lock],
  ['xscreensaver', lockWithXscreensaver],
])(
  'locking with %s and typing the password raises no request',
  async (_program, lockScreen) => {
    const locker = await lockScreen(computer);

    await locker.typePassword();

    await expectUnlock(locker);
    expect(phone.requestStates).toEqual([]);
  },
);
