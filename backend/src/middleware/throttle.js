import { setTimeout as sleep } from 'node:timers/promises';
import { createRequestQueue } from '../request-queue.js';

const BATCH_SIZE = 4;
const BATCH_INTERVAL_MS = 10;

/**
 * Delays a burst of requests so that only a few are parsed and validated per event loop iteration.
 * Thousands in one iteration would stall all other requests.
 */
export function createThrottle() {
  const enqueueTask = createRequestQueue(BATCH_SIZE);
  return (_request, _response, next) =>
    enqueueTask(() => {
      next();
      return sleep(BATCH_INTERVAL_MS);
    });
}
