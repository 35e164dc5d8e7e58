import { expect, test, vi } from 'vitest';
import { throttleSignIns } from '../../src/middleware/throttle-sign-ins.js';
import { MAX_QUEUE_LENGTH } from '../../src/request-queue.js';

const SIGN_IN_REQUEST = { url: '/api/auth/login' };

/** Returns a throttled listener that has `signInCount` sign-ins waiting. */
function startBurst(signInCount) {
  const listener = vi.fn();
  const handleRequest = throttleSignIns(listener);
  const response = { writeHead: vi.fn(), end: vi.fn() };
  for (let index = 0; index < signInCount; index++) handleRequest(SIGN_IN_REQUEST, response);
  return { listener, handleRequest, response };
}

test('a plan read overtakes a burst of sign-ins', () => {
  const { listener, handleRequest, response } = startBurst(100);
  const planRequest = { url: '/api/substitutions' };

  handleRequest(planRequest, response);

  expect(listener.mock.calls).toEqual([[planRequest, response]]);
});

test('a sign-in beyond the queue limit is refused with 503', () => {
  const { response } = startBurst(MAX_QUEUE_LENGTH + 10);

  expect(response.writeHead).toHaveBeenCalledWith(503, expect.anything());
  expect(JSON.parse(response.end.mock.calls[0][0]).code).toBe('queue_full');
});
