import { once } from 'node:events';
import { createFakeServer } from '../fake-server/create-fake-server.js';

// Local times, so that the weekday is the same in every time zone.
export const TUESDAY = new Date(2027, 0, 12, 7, 10);
export const FRIDAY = new Date(2027, 0, 15, 23, 50);
export const SUNDAY = new Date(2027, 0, 17, 0, 10);

export const TEST_LOGIN = { username: 'l.sommer', password: 'freistunde' };

/** Serves `app` on a free port until the test ends, and returns its origin. */
export async function serveApp(context, app) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${server.address().port}`;
}

/** Starts a fake server at the time `now`, with request functions for a signed-in user. */
export async function startFakeServer(context, now = TUESDAY) {
  const fakeServer = createFakeServer({ getNow: () => now });
  const origin = await serveApp(context, fakeServer.app);
  let token = '';

  function sendRequest(path, { method, body, headers } = {}) {
    return fetch(`${origin}/api${path}`, {
      method,
      body: JSON.stringify(body),
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
    });
  }
  const getJson = async (path) => (await sendRequest(path)).json();
  const signIn = (body) => sendRequest('/auth/login', { method: 'POST', body });
  const updateUser = (body) => sendRequest('/me', { method: 'PUT', body });

  ({ token } = await (await signIn(TEST_LOGIN)).json());
  return { ...fakeServer, origin, sendRequest, getJson, signIn, updateUser };
}
