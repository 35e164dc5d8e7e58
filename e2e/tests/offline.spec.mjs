import { expect, test } from '../support/fixtures.mjs';
import { expectEntriesOfClass } from '../support/sample-plan.mjs';
import { waitForServiceWorker } from '../support/service-worker.mjs';
import { openTab, signIn } from '../support/user-actions.mjs';

const OFFLINE_BANNER_PATTERN = /Offline – data from \d\d:\d\d/;

test('Menu reloads offline with its dishes and the offline banner', async ({ page, context }) => {
  // The sample school serves this dish on the current school day.
  const dish = page.getByText('Linsen mit Spätzle und Würstchen').first();
  await signIn(page);
  await openTab(page, 'Menu');
  await expect(dish).toBeVisible();
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByRole('alert')).toContainText(OFFLINE_BANNER_PATTERN);
  await expect(dish).toBeVisible();
});

test('the plan shows offline and updates when the connection returns', async ({
  page,
  context,
  school,
}) => {
  await signIn(page);
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText(OFFLINE_BANNER_PATTERN);
  await expectEntriesOfClass(page, '8b');

  const { note } = school.publishChange();
  await school.importPlan();
  await context.setOffline(false);
  await expect(page.getByText(note)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a tab that was never opened also opens offline', async ({ page, context }) => {
  await signIn(page);
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await openTab(page, 'Agenda');

  await expect(page.getByText('Add your timetable to see your agenda')).toBeVisible();
});

test('the service worker caches no API response', async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  await signIn(page);

  const cachedPaths = await page.evaluate(async () => {
    const cacheNames = await caches.keys();
    const requests = await Promise.all(
      cacheNames.map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cachedPaths).toContain('/index.html');
  expect(cachedPaths.filter((path) => path.startsWith('/api/'))).toEqual([]);
});

test('the service worker leaves a navigation to the API to the server', async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  const response = await page.goto('/api/health');

  expect(response.fromServiceWorker()).toBe(false);
  expect(response.headers()['content-type']).toContain('application/json');
});
