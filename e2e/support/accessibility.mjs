import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];
// react-native-web removes the role of a dialog that another one covers, but keeps its aria-modal.
const COVERED_DIALOG_SELECTOR = '[aria-modal]:not([role])';

/** Contrast is only meaningful once a sheet has slid in and a pressed control has faded back. */
async function waitForStableDocument(page) {
  let previousHtml;
  await expect
    .poll(async () => {
      const html = await page.content();
      const isStable = html === previousHtml;
      previousHtml = html;
      return isStable;
    })
    .toBe(true);
}

/** Checks what `page` shows once `locator` is visible. A finding does not stop the test. */
export async function expectAccessible(page, locator) {
  await expect(locator).toBeVisible();
  await waitForStableDocument(page);
  // The default mode opens a second page to merge the results of frames, which the website lacks.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(COVERED_DIALOG_SELECTOR)
    .analyze();
  const findings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
  expect.soft(findings, `axe findings with ${locator}`).toEqual([]);
}
