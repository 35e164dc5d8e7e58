const timersById = new Map();
const shownNotifications = new Set();
const openListeners = new Set();

function emitOpen(route) {
  window.focus();
  openListeners.forEach((listener) => listener(route));
}

// public/notification-click.js reports clicks on the service worker's notifications.
navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data?.route) emitOpen(data.route);
});

async function showNotification(text, { id, body, route }) {
  const options = { body, tag: id, icon: '/icon-192.png', data: { route } };
  try {
    const notification = new Notification(text, options);
    shownNotifications.add(notification);
    notification.onclose = () => shownNotifications.delete(notification);
    notification.onclick = () => {
      notification.close();
      emitOpen(route);
    };
  } catch {
    // Mobile browsers throw in the constructor and only notify through a service worker.
    const registration = await navigator.serviceWorker?.getRegistration();
    await registration?.showNotification(text, options);
  }
}

/** Browsers have no notification channels. */
export async function setChannelName() {}

export async function getPermission() {
  if (!('Notification' in window) || !window.isSecureContext) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestPermission() {
  await window.Notification?.requestPermission();
  return getPermission();
}

export async function scheduleLocal(at, text, options = {}) {
  if ((await getPermission()) !== 'granted') return;
  await cancelLocal(options.id);
  const delay = at.getTime() - Date.now();
  if (delay <= 0) return showNotification(text, options);
  timersById.set(
    options.id,
    setTimeout(() => showNotification(text, options), delay),
  );
}

export async function cancelLocal(id) {
  clearTimeout(timersById.get(id));
  timersById.delete(id);
}

export async function clearLocal() {
  await Promise.all([...timersById.keys()].map(cancelLocal));
  const registration = await navigator.serviceWorker?.getRegistration();
  const workerNotifications = (await registration?.getNotifications?.()) ?? [];
  [...shownNotifications, ...workerNotifications].forEach((notification) => notification.close());
}

export function onOpen(callback) {
  openListeners.add(callback);
  return () => openListeners.delete(callback);
}
