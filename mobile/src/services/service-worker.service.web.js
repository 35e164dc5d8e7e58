import { Workbox } from 'workbox-window';

/**
 * Lets the built website reopen offline. A new release takes over as soon as it is downloaded. An
 * open page then reloads when it is next hidden, because its code chunks no longer exist.
 */
export function registerServiceWorker() {
  // Only `npm run build` generates sw.js.
  if (process.env.NODE_ENV !== 'production' || !('serviceWorker' in navigator)) return;

  const workbox = new Workbox('/sw.js');
  let isOutdated = false;
  workbox.addEventListener('controlling', ({ isUpdate }) => {
    isOutdated ||= Boolean(isUpdate);
  });

  // Both calls fail while offline; the next visit repeats them.
  workbox.register().catch(() => {});
  document.addEventListener('visibilitychange', () => {
    const hasOpenDialog = document.querySelector('[aria-modal="true"]') !== null;
    if (!document.hidden) workbox.update().catch(() => {});
    else if (isOutdated && !hasOpenDialog) window.location.reload();
  });
}
