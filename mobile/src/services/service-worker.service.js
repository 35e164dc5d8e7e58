/** The phone app holds its code locally and needs no service worker. */
export function registerServiceWorker() {}
