import type { Browser, Locator } from 'playwright-core';
import { registerCleanup } from '../support/cleanup';

const ACTION_TIMEOUT_MS = 60_000;

function createRegion(root: Locator) {
  async function rethrowWithVisibleText(error: Error) {
    throw new Error(
      `${error.message}\nVisible text: ${await root.innerText()}`,
    );
  }
  return {
    root,
    clickButton: (name: string | RegExp) =>
      root
        .getByRole('button', { name, exact: true })
        .click()
        .catch(rethrowWithVisibleText),
    waitForHeading: (name: string) =>
      root
        .getByRole('heading', { name, exact: true })
        .waitFor()
        .catch(rethrowWithVisibleText),
  };
}

/** Opens the preview in a new browser context, which is a new phone. */
export async function openPreview(browser: Browser, url: string) {
  const page = await browser.newPage({
    locale: 'en-US',
    viewport: { width: 1280, height: 900 },
  });
  registerCleanup(() => page.close());
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await page.goto(url);

  const getRegion = (name: string) =>
    createRegion(page.getByRole('region', { name, exact: true }));
  return {
    page,
    uncaughtErrors,
    app: createRegion(
      page.getByTitle('Unlatch app').contentFrame().locator('body'),
    ),
    phone: getRegion('Phone'),
    phoneControls: getRegion('Simulated phone'),
    computer: getRegion('Dev computer'),
    mail: getRegion('Mail'),
  };
}

type Preview = Awaited<ReturnType<typeof openPreview>>;

export async function startPairing({ app }: Preview) {
  await app.clickButton('Start free trial');
  await app.clickButton('Pair a computer');
}

export async function signInToCloud({ app, mail }: Preview) {
  await app.root.getByRole('radio', { name: 'Cloud' }).click();
  await app.root.getByLabel('Email address').fill('owner@example.com');
  await app.clickButton('Send code');
  const code = await mail.root.getByRole('code').innerText();
  await app.root.getByLabel('Sign-in code').fill(code);
}

export async function finishPairing({ app, computer }: Preview) {
  await app.clickButton('Continue');
  await app.clickButton('Scan the QR code');
  await computer.clickButton('Run unlatch pair');
  await app.clickButton('They match');
  await computer.clickButton('Confirm');
  await app.clickButton('Done');
}

export async function lockComputer({ computer }: Preview) {
  await computer.clickButton('Lock screen');
  await computer.waitForHeading('Locked');
}

export async function expectUnlockAfterApproval({
  app,
  computer,
  uncaughtErrors,
}: Preview) {
  await app.clickButton('Approve');
  await computer.waitForHeading('Unlocked');
  expect(await computer.root.innerText()).toContain('Lock screen: approved');
  expect(uncaughtErrors).toEqual([]);
}
