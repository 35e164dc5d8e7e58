import pLimit from 'p-limit';
import { ApiError } from './api-error.js';

/** Holds ten large schools' simultaneous sign-ins, and bounds the memory of waiting requests. */
export const MAX_QUEUE_LENGTH = 16_000;

/** Returns a function that runs at most `concurrency` tasks at a time, or throws 503 when full. */
export function createRequestQueue(concurrency) {
  const limit = pLimit(concurrency);
  return function enqueueTask(task) {
    if (limit.pendingCount >= MAX_QUEUE_LENGTH) {
      throw new ApiError(503, 'queue_full', `${MAX_QUEUE_LENGTH} requests are already waiting.`);
    }
    return limit(task);
  };
}
