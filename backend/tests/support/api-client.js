import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { upsertAccounts } from '../../src/db/accounts.db.js';
import { hashPassword } from '../../src/services/password.service.js';
import { assertDocumentedResponse } from './api-definition.js';

export const PASSWORD = 'correct horse';

/** Returns supertest methods for paths under /api. Every response is checked against the API. */
export function createApiClient(server, token) {
  const createMethod = (method) => (apiPath) => {
    const request = supertest(server.url)[method](`/api${apiPath}`);
    if (token) request.auth(token, { type: 'bearer' });
    return request.expect((response) => assertDocumentedResponse(method, apiPath, response));
  };
  const methods = ['get', 'head', 'post', 'put', 'delete'];
  return { token, ...Object.fromEntries(methods.map((method) => [method, createMethod(method)])) };
}

/** Creates an account and returns its unique username. */
export async function createAccount(database, password = PASSWORD) {
  const username = `user-${randomUUID()}`;
  await upsertAccounts(database, [{ username, passwordHash: await hashPassword(password) }]);
  return username;
}

export const requestSignIn = (server, username, password = PASSWORD) =>
  createApiClient(server).post('/auth/login').send({ username, password });

/** Returns an API client with a new session. */
export async function signIn(server, username, password) {
  const { body } = await requestSignIn(server, username, password).expect(200);
  return { ...createApiClient(server, body.token), username };
}

/** Returns an API client of a new account with the given UserUpdate applied. */
export async function signInNewUser(server, database, userUpdate) {
  const client = await signIn(server, await createAccount(database));
  if (userUpdate) await client.put('/me').send(userUpdate).expect(200);
  return client;
}
