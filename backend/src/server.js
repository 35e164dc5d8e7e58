import { setTimeout as sleep } from 'node:timers/promises';
import { loadSettings } from './config/settings.js';
import { createLogger } from './logger.js';
import { startServer } from './start-server.js';

/** After this time, unfinished requests are dropped and an unfinished import is rolled back. */
const SHUTDOWN_TIMEOUT_MS = 5000;

try {
  const settings = loadSettings();
  const logger = createLogger(settings.logLevel);
  const server = await startServer(settings, logger);

  const signalPromise = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({ port: server.port }, 'Server started');

  logger.info({ signal: await signalPromise }, 'Server stopping');
  await Promise.race([server.stop(), sleep(SHUTDOWN_TIMEOUT_MS)]);
  process.exit(0);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
