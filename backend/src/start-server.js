import { once } from 'node:events';
import http from 'node:http';
import { createApp } from './app.js';
import { createDatabase } from './db/database.js';
import { assertMigrated } from './db/migrations.db.js';
import { throttleSignIns } from './middleware/throttle-sign-ins.js';
import { startPushService } from './services/push.service.js';
import { startSchedule } from './services/schedule.service.js';

/** Shorter than the app's 15 s timeout, so that a hung database yields a 503. */
const QUERY_TIMEOUT_MS = 10_000;
/** Longer than the 60 s for which reverse proxies usually reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Holds the connections of a whole school that arrive at once. The kernel may cap it. */
const LISTEN_BACKLOG = 4096;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Resolves when the requests in progress have been answered. */
async function closeHttpServer(server) {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(timer);
}

/** Starts the HTTP server, the push service and the schedule. Returns `{ port, stop }`. */
export async function startServer(settings, logger) {
  const database = createDatabase(settings.databaseUrl, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  await assertMigrated(database);
  const pushService = await startPushService(database, logger);

  const app = await createApp({ database, pushService, settings, logger });
  const server = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    throttleSignIns(app),
  );
  server.listen({ host: settings.host, port: settings.port, backlog: LISTEN_BACKLOG });
  await once(server, 'listening');
  const schedule = startSchedule(database, logger, settings);

  async function stopServer() {
    schedule.stop();
    await Promise.all([closeHttpServer(server), pushService.stop()]);
    await database.close();
  }

  return { port: server.address().port, stop: stopServer };
}
