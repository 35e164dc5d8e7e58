import { expect, test } from '../support/fixtures.mjs';

test('Chromium finds the website installable', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  // Playwright's browser contexts are incognito, where nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('each icon of the manifest has its declared size', async ({ page, request }) => {
  await page.goto('/');
  const manifestPath = await page.locator('link[rel=manifest]').getAttribute('href');
  const { icons } = await (await request.get(manifestPath)).json();
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));

  for (const { src, sizes } of icons) {
    const actualSizes = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(actualSizes, src).toBe(sizes);
  }
});
