import { startPairedComputer } from '../support/pairedComputer';
import { ALL_PROMPTS, expectUnlock } from '../support/promptTable';
import { releaseResources } from '../support/resources';

const TEST_TIMEOUT_MS = 180_000;

afterAll(releaseResources);

// The release daemon's request lifetime is a fixed 60 s, so the cases wait concurrently.
test.concurrent.each(ALL_PROMPTS)(
  '$program accepts the typed password after an unanswered request',
  async ({ prepareComputer, startPrompt }) => {
    const { computer, phone } = await startPairedComputer();
    await prepareComputer?.({ computer, phone });
    const prompt = await startPrompt(computer);
    await phone.waitForFinalState(await phone.waitForRequest());

    await prompt.typePassword();

    await expectUnlock(prompt);
  },
  TEST_TIMEOUT_MS,
);
