const { randomUUID } = require('node:crypto');
const { addDays } = require('date-fns');
const express = require('express');

const SESSION_DURATION_DAYS = 180;

function getToken(request) {
  return request.get('Authorization')?.replace(/^Bearer /i, '');
}

/** Returns the user of the request's session, or undefined without a valid session. */
function findSessionUser(state, request) {
  const userId = state.sessions.get(getToken(request));
  return state.accounts.find(({ user }) => user.id === userId)?.user;
}

function findClassError({ role, classIds }, classes) {
  const unknownClassId = classIds.find((classId) => !classes.some(({ id }) => id === classId));
  if (unknownClassId) {
    return { code: 'unknown_class', message: `classIds contains the unknown "${unknownClassId}".` };
  }
  if (role === 'student' && classIds.length > 1) {
    return { code: 'too_many_classes', message: 'A student has at most one class.' };
  }
  return null;
}

function createAccountRouter({ state, getNow, streams }) {
  const router = express.Router();

  router.post('/auth/login', (request, response) => {
    const username = request.body.username.trim().toLowerCase();
    const account = state.accounts.find(({ user }) => user.username === username);
    if (account?.password !== request.body.password) {
      response.status(401).json({ code: 'invalid_credentials', message: 'Wrong credentials.' });
      return;
    }
    const token = randomUUID();
    state.sessions.set(token, account.user.id);
    const expiresAt = addDays(getNow(), SESSION_DURATION_DAYS).toISOString();
    response.json({ token, expiresAt, user: account.user });
  });

  router.post('/auth/logout', (request, response) => {
    state.sessions.delete(getToken(request));
    streams.endSessionStreams(getToken(request));
    response.status(204).end();
  });

  router.get('/me', (request, response) => response.json(findSessionUser(state, request)));

  router.put('/me', (request, response) => {
    const user = findSessionUser(state, request);
    const error = findClassError({ ...user, ...request.body }, state.classes);
    if (error) response.status(400).json(error);
    else response.json(Object.assign(user, request.body));
  });

  return router;
}

module.exports = { createAccountRouter, findSessionUser, getToken };
