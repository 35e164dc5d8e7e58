const { differenceInSeconds, startOfISOWeek } = require('date-fns');
const express = require('express');
const { formatSchoolDate } = require('../sample-school/school-calendar');
const { computeHash } = require('./create-substitution');

function filterPlan(plan, since) {
  return {
    substitutions: plan.substitutions.filter(({ date }) => date >= since),
    announcements: plan.announcements.filter(({ date }) => date >= since),
    publishedDates: plan.publishedDates.filter((date) => date >= since),
  };
}

function createSchoolRouter({ state, getNow }) {
  const router = express.Router();
  const getPlanImportedAt = () => new Date(state.planImportedAt ?? getNow());

  router.get('/classes', (request, response) => response.json(state.classes));
  router.get('/config/parity', (request, response) => response.json(state.weekParity));
  router.get('/config/school', (request, response) => response.json(state.school));

  router.get('/substitutions', (request, response) => {
    const plan = filterPlan(state.plan, request.query.since ?? formatSchoolDate(getNow()));
    const etag = `"${computeHash(plan)}"`;
    response.set({
      'Cache-Control': 'private, no-cache',
      ETag: etag,
      'Plan-Imported-At': getPlanImportedAt().toISOString(),
    });
    // request.fresh is false under "Cache-Control: no-cache", which fetch adds to If-None-Match.
    if (request.get('If-None-Match') === etag) response.status(304).end();
    else response.json(plan);
  });

  router.get('/menu', (request, response) => {
    const monday = formatSchoolDate(startOfISOWeek(getNow()));
    response.json(state.menu.filter(({ date }) => date >= monday));
  });

  router.get('/health', (request, response) => {
    const plan = {
      ageSeconds: differenceInSeconds(getNow(), getPlanImportedAt()),
      isFailing: false,
    };
    response.json({ database: 'ok', imports: { plan, menu: { ageSeconds: 0, isFailing: false } } });
  });

  return router;
}

module.exports = { createSchoolRouter };
