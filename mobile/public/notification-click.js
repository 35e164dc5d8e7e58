// Imported by the generated service worker. Mobile browsers deliver notification clicks only here.
async function openRoute(route) {
  const [client] = await self.clients.matchAll({ type: 'window' });
  if (!client) return self.clients.openWindow(route);
  client.postMessage({ route });
  return client.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openRoute(event.notification.data.route));
});
