const { readFileSync } = require('node:fs');
const path = require('node:path');
const cors = require('cors');
const express = require('express');
const OpenApiValidator = require('express-openapi-validator');
const yaml = require('js-yaml');
const { createChangeLog } = require('../sample-school/change-log');
const { createAccountRouter, findSessionUser } = require('./account.routes');
const { createState } = require('./create-state');
const { createSubstitution } = require('./create-substitution');
const { createPushMessages, createPushStreams } = require('./push-streams');
const { createSchoolRouter } = require('./school.routes');

const API_SPEC_PATH = path.join(__dirname, '../../backend/openapi.yaml');
const ERROR_CODES = { 401: 'unauthorized', 404: 'not_found', 500: 'internal_error' };

function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const status = error.status ?? 500;
  if (status === 500) console.error(error);
  response
    .status(status)
    .json({ code: ERROR_CODES[status] ?? 'bad_request', message: error.message });
}

function connectChangeLog({ state, getNow, streams }) {
  const substitutionsByChange = new Map();
  const notifyTopics = (entry) => createPushMessages(entry).forEach(streams.sendPushMessage);
  return createChangeLog({
    getNow,
    onPublish(change) {
      const substitution = createSubstitution(change, getNow());
      substitutionsByChange.set(change, substitution);
      state.plan.substitutions.push(substitution);
      if (!state.plan.publishedDates.includes(change.date)) {
        state.plan.publishedDates = [...state.plan.publishedDates, change.date].sort();
      }
      notifyTopics(substitution);
    },
    onWithdraw(change) {
      const substitution = substitutionsByChange.get(change);
      Object.assign(substitution, { removed: true, updatedAt: getNow().toISOString() });
      notifyTopics(substitution);
    },
  });
}

/**
 * Creates an in-memory implementation of backend/openapi.yaml. Every request reads `state`, so a
 * caller may replace its properties at any time. `publishChange(overrides)` adds an entry for 8b on
 * the next school day and `withdrawChange()` marks the last one as removed; both send push messages.
 */
function createFakeServer({ getNow = () => new Date() } = {}) {
  const state = createState(getNow());
  const streams = createPushStreams(state);
  const context = { state, getNow, streams };
  const { publishChange, withdrawChange, router: changeRouter } = connectChangeLog(context);

  const app = express();
  app.use(cors({ exposedHeaders: ['ETag', 'Plan-Imported-At', 'Retry-After'] }));
  app.use(changeRouter);
  app.use(express.json());
  app.use(
    OpenApiValidator.middleware({
      // Given a path, the validator cannot read the file inside Jest.
      apiSpec: yaml.load(readFileSync(API_SPEC_PATH, 'utf8')),
      validateResponses: true,
      validateSecurity: {
        handlers: { bearerToken: (request) => Boolean(findSessionUser(state, request)) },
      },
    }),
  );
  app.use('/api', createAccountRouter(context), createSchoolRouter(context));
  app.get('/api/push/stream', streams.openStream);
  app.use(handleError);

  const { sendPushMessage, endStreams } = streams;
  return { app, state, publishChange, withdrawChange, sendPushMessage, endStreams };
}

module.exports = { createFakeServer };
