import { expect } from '@playwright/test';

// More than the Timetable screen has, which has the most.
const MAX_TAB_STOP_COUNT = 100;

const containsFocus = (element) => element.contains(document.activeElement);

/** Presses the Tab key until the focus is on or inside `locator`. */
export async function pressTabUntil(page, locator) {
  await expect(locator).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_STOP_COUNT; pressCount++) {
    if (await locator.evaluate(containsFocus)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_STOP_COUNT} presses of the Tab key did not reach ${locator}.`);
}

export async function activateWithKeyboard(page, locator) {
  await pressTabUntil(page, locator);
  await page.keyboard.press('Enter');
}
