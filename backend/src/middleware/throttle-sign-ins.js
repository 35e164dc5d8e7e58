import { setTimeout as sleep } from 'node:timers/promises';
import { createRequestQueue } from '../request-queue.js';

const BATCH_SIZE = 4;
const BATCH_INTERVAL_MS = 10;

/**
 * Wraps the HTTP server's request `listener` so that a burst of sign-ins reaches it a few at a time.
 * Thousands in one event loop iteration would stall all other requests, even in an Express
 * middleware, because Express first prepares each request.
 */
export function throttleSignIns(listener) {
  const enqueueTask = createRequestQueue(BATCH_SIZE);
  return function handleRequest(request, response) {
    if (request.url !== '/api/auth/login') return listener(request, response);
    try {
      enqueueTask(() => {
        listener(request, response);
        return sleep(BATCH_INTERVAL_MS);
      });
    } catch ({ status, code, message }) {
      response.writeHead(status, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify({ code, message }));
    }
  };
}
