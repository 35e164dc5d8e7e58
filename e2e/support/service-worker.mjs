/** Resolves when the service worker has cached the website and controls `page`. */
export async function waitForServiceWorker(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
