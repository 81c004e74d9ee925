import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../web/launchChromium';
import { PROJECT_ROOT } from '../web/metroConfig';
import { startWebServer } from '../web/webServer';
import type { Scenario } from './scenario';
import { SCENARIOS } from './scenarios';
import { ScreenDriver } from './screenDriver';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_CAPTURE_ATTEMPTS = 20;

const STANDARD_PHONE = {
  fileSuffix: '',
  language: 'en',
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  fileSuffix: '-de-320',
  language: 'de',
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
};

type Phone = typeof STANDARD_PHONE;

/** Returns the first screenshot that equals the one before it. */
async function captureStableImage(page: Page): Promise<Buffer> {
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({ animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return image;
    }
    previousImage = image;
  }
  throw new Error(
    `The page still changed after ${MAX_CAPTURE_ATTEMPTS} screenshots`,
  );
}

async function captureScenario(
  page: Page,
  phone: Phone,
  scenario: Scenario,
): Promise<void> {
  const smallPhoneHeight =
    phone === SMALL_PHONE ? scenario.smallPhoneHeight : undefined;
  await page.setViewportSize({
    width: phone.width,
    height: smallPhoneHeight ?? scenario.height ?? phone.height,
  });
  await page.evaluate(name => window.renderScenario(name), scenario.name);
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  await scenario.interact?.(new ScreenDriver(page, phone.language));
  await page.evaluate(() => window.finishScenario());

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${scenario.name}${phone.fileSuffix}-${colorScheme}.png`;
    await writeFile(
      path.join(OUTPUT_DIRECTORY, fileName),
      await captureStableImage(page),
    );
  }
}

async function captureScenarios(
  browser: Browser,
  url: string,
  phone: Phone,
  scenarios: Scenario[],
): Promise<void> {
  const page = await browser.newPage({
    locale: phone.language,
    deviceScaleFactor: 2,
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  page.on('pageerror', error => {
    console.error(error);
    process.exitCode = 1;
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: phone.insets,
  });
  await page.goto(url);
  for (const scenario of scenarios) {
    console.log(scenario.name + phone.fileSuffix);
    await captureScenario(page, phone, scenario);
  }
  await page.close();
}

/** Each positional argument selects the scenarios whose names start with it. The default is all. */
async function main(): Promise<void> {
  const prefixes = parseArgs({ allowPositionals: true }).positionals;
  const isFullRun = prefixes.length === 0;
  const scenarios = SCENARIOS.filter(
    ({ name }) => isFullRun || prefixes.some(prefix => name.startsWith(prefix)),
  );
  if (scenarios.length === 0) {
    throw new Error(`No scenario name starts with ${prefixes.join(' or ')}`);
  }
  if (isFullRun) {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const server = await startWebServer(0, [
    {
      urlPath: '/',
      entryModule: 'dev/screenshots/page',
      stylesheetFiles: ['dev/screenshots/phoneChrome.css'],
    },
  ]);
  let browser: Browser | undefined;
  try {
    await server.buildPages();
    browser = await launchChromium();
    await captureScenarios(browser, server.origin, STANDARD_PHONE, scenarios);
    await captureScenarios(
      browser,
      server.origin,
      SMALL_PHONE,
      scenarios.filter(({ isMainScreen }) => isMainScreen),
    );
  } finally {
    await browser?.close();
    await server.stop();
  }
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

main().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
