import { Workbox } from 'workbox-window';

const isPageIdle = () => document.hidden && !document.querySelector('[aria-modal="true"]');

/**
 * Lets the built website reopen offline. A new release is downloaded in the background. Activating
 * it deletes the code chunks that an open page may still need, so that waits until the page is
 * hidden and can reload unnoticed.
 */
export function registerServiceWorker() {
  // Only `npm run build` generates sw.js.
  if (process.env.NODE_ENV !== 'production' || !('serviceWorker' in navigator)) return;

  const workbox = new Workbox('/sw.js');
  let hasController = navigator.serviceWorker.controller !== null;
  let isOutdated = false;

  function applyRelease() {
    if (!isPageIdle()) return;
    if (isOutdated) window.location.reload();
    else workbox.messageSkipWaiting();
  }

  // The event's `isUpdate` stays false for as long as the page of the first visit is open.
  workbox.addEventListener('controlling', () => {
    isOutdated = hasController;
    hasController = true;
    applyRelease();
  });
  workbox.addEventListener('waiting', applyRelease);

  // Both requests fail while offline; the next visit repeats them.
  workbox.register().catch(() => {});
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) applyRelease();
    else workbox.update().catch(() => {});
  });
}
