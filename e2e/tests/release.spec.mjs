import { execFile } from 'node:child_process';
import { cp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { MOBILE_DIRECTORY } from '../../dev/scripts/directories.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { waitForServiceWorker } from '../support/service-worker.mjs';
import { runInTemporaryDirectory } from '../support/temporary-directory.mjs';
import { openTab, signIn, waitForPlan } from '../support/user-actions.mjs';

test.use({
  websiteDirectory: ({ websiteDirectory }, runTest) =>
    runInTemporaryDirectory(async (copyDirectory) => {
      await cp(websiteDirectory, copyDirectory, { recursive: true });
      await runTest(copyDirectory);
    }),
});

/**
 * Turns the website into a release with a marked index.html and without the old Agenda chunk, and
 * repeats the last step of `npm run build` on it.
 */
async function deployRelease(websiteDirectory) {
  const indexPath = path.join(websiteDirectory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('<body>', '<body data-release="next">'));

  const fileNames = await readdir(websiteDirectory, { recursive: true });
  const chunkNames = fileNames.filter((name) => path.basename(name).startsWith('AgendaScreen-'));
  expect(chunkNames).not.toEqual([]);
  for (const name of chunkNames) await rm(path.join(websiteDirectory, name));

  const scriptPath = path.join(MOBILE_DIRECTORY, 'scripts/finish-website.mjs');
  await promisify(execFile)(process.execPath, [scriptPath, websiteDirectory]);
}

/** Playwright keeps every page visible, so this reports what switching browser tabs would. */
function setPageHidden(page, isHidden) {
  return page.evaluate((hidden) => {
    Object.defineProperties(document, {
      hidden: { value: hidden, configurable: true },
      visibilityState: { value: hidden ? 'hidden' : 'visible', configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

const hasWaitingWorker = async () => (await navigator.serviceWorker.ready).waiting !== null;

test('an open page keeps working, and loads a new release once it is hidden', async ({
  page,
  context,
  websiteDirectory,
}) => {
  test.slow();
  await signIn(page);
  await waitForServiceWorker(page);
  await deployRelease(websiteDirectory);
  await setPageHidden(page, false);
  await expect.poll(() => page.evaluate(hasWaitingWorker)).toBe(true);

  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await openTab(page, 'Agenda');
  await openTab(page, 'Substitutions');
  await expect(page.locator('body')).not.toHaveAttribute('data-release');

  await setPageHidden(page, true);
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await waitForPlan(page);
});
