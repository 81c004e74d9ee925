import type { ParseKeys, TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import { createI18n } from '../../src/locales/i18n';

const SWIPE_DISTANCE = 200;

/** Operates the app in `page`. Controls are named by translation key, so that a scenario works in each language. */
export class ScreenDriver {
  private readonly page: Page;
  private readonly translate: TFunction;

  constructor(page: Page, language: string) {
    this.page = page;
    this.translate = createI18n(language).t;
  }

  pressControl(
    nameKey: ParseKeys,
    role: 'button' | 'radio' | 'tab' = 'button',
  ): Promise<void> {
    return this.page
      .getByRole(role, { name: this.translate(nameKey) })
      .last()
      .click();
  }

  pressButtonWithText(text: string): Promise<void> {
    return this.getButton(text).click();
  }

  async fillField(labelKey: ParseKeys, text: string): Promise<void> {
    const field = this.page.getByRole('textbox', {
      name: this.translate(labelKey),
      exact: true,
    });
    await field.fill(text);
    await field.blur();
  }

  async swipeCardLeft(deviceName: string): Promise<void> {
    const box = await this.getButton(deviceName).boundingBox();
    if (!box) {
      throw new Error(`The card of deviceName "${deviceName}" is not visible`);
    }
    const session = await this.page.context().newCDPSession(this.page);
    const startX = box.x + box.width - 10;
    const y = box.y + box.height / 2;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: startX, y }],
    });
    for (let distance = 20; distance <= SWIPE_DISTANCE; distance += 20) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: startX - distance, y }],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  private getButton(name: string): Locator {
    return this.page.getByRole('button', { name }).first();
  }
}
