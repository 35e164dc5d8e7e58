import { getSchoolToday } from '../services/school.service.js';

export function addPlanRoutes(router, { database, planService, pushService, authenticate }) {
  router.get('/substitutions', authenticate, async (request, response) => {
    const { planRevision, planImportedAt } = request.session;
    const since = request.query.since ?? (await getSchoolToday(database));
    const { digest, bodyByEncoding } = await planService.getEncodedPlan(planRevision, since);

    response.vary('Accept-Encoding').setHeader('ETag', `W/"${digest}"`);
    if (planImportedAt) response.setHeader('Plan-Imported-At', planImportedAt.toISOString());
    // Not request.fresh: it is false with "Cache-Control: no-cache", which browsers add whenever a
    // script sets If-None-Match.
    if (request.headers['if-none-match']?.includes(digest)) return response.status(304).end();

    const encoding = request.acceptsEncodings('br') || request.acceptsEncodings('gzip');
    if (encoding) response.setHeader('Content-Encoding', encoding);
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(bodyByEncoding[encoding || 'identity']);
  });

  router.get('/push/stream', authenticate, (request, response) =>
    pushService.openStream(request.session, response),
  );
}
