import { once } from 'node:events';
import { connect } from 'node:net';
import { parseCloudAddress } from '../../dev/cloud/cloudAddress';
import { launchChromium } from '../../dev/web/launchChromium';
import { startEchoServer } from '../support/loopbackServers';
import { spawnDevProcess } from './devProcess';
import {
  expectUnlockAfterApproval,
  finishPairing,
  lockComputer,
  openPreview,
  signInToCloud,
  startPairing,
} from './previewPage';

/** Covers Metro's first build on a slow machine. */
const STARTUP_TIMEOUT_MS = 900_000;

jest.setTimeout(240_000);

test('a busy port ends npm run dev with a message that names it', async () => {
  const { port } = (await startEchoServer()).endpoint;

  const { exitCode, output } = await spawnDevProcess(port).exit;

  expect(output).toContain(`Port ${port} is in use.`);
  expect(exitCode).toBe(1);
});

describe('npm run dev', () => {
  let devProcess;
  let url;
  let browser;

  beforeAll(async () => {
    browser = await launchChromium();
    devProcess = spawnDevProcess();
    url = await devProcess.waitForUrl();
  }, STARTUP_TIMEOUT_MS);

  afterAll(async () => {
    await browser?.close();
    await devProcess?.pressCtrlC();
  });

  async function openPairedPreview() {
    const preview = await openPreview(browser, url);
    await startPairing(preview);
    await finishPairing(preview);
    return preview;
  }

  test('a new user pairs over Wi-Fi, locks the dev computer and unlocks it', async () => {
    const preview = await openPairedPreview();

    await lockComputer(preview);

    await expectUnlockAfterApproval(preview);
  });

  test('a page reload keeps the pairing', async () => {
    const preview = await openPairedPreview();

    await preview.page.reload();
    await lockComputer(preview);

    await expectUnlockAfterApproval(preview);
  });

  test("the widget's Wake action turns the dev computer on", async () => {
    const { app, computer, phone, phoneControls } = await openPairedPreview();
    await computer.clickButton('Turn off');
    await computer.waitForHeading('Off');

    await phoneControls.clickButton(/^Close app/);
    await phone.clickButton('Wake');

    await app.root.getByText('Dev computer is awake').waitFor();
    expect(await computer.root.innerText()).toContain('Unlocked');
  });

  test('over Cloud, a notification opens the closed app and unlocks', async () => {
    const preview = await openPreview(browser, url);
    await preview.page.getByLabel('Network').selectOption('Cellular');
    await startPairing(preview);
    await signInToCloud(preview);
    await finishPairing(preview);
    await preview.phoneControls.clickButton(/^Close app/);

    await lockComputer(preview);
    await preview.phone.clickButton(/^Unlock request/);

    await expectUnlockAfterApproval(preview);
  });

  // This test ends the shared process, so it must remain the last one.
  test('Ctrl+C stops the preview and the emulators', async () => {
    const { page, app } = await openPreview(browser, url);
    await app.waitForHeading('Skip the password');
    const cloudAddress = await page.evaluate('previewPhone.cloudAddress');
    const { host, ...cloudPorts } = parseCloudAddress(cloudAddress);

    const { exitCode } = await devProcess.pressCtrlC();

    expect(exitCode).toBe(0);
    for (const port of [new URL(url).port, ...Object.values(cloudPorts)]) {
      await expect(once(connect(port, host), 'connect')).rejects.toMatchObject({
        code: 'ECONNREFUSED',
      });
    }
  });
});
