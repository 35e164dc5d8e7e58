import { getSchool } from '../services/school.service.js';

export function addSchoolRoutes(router, { database, authenticate }) {
  router.get('/classes', authenticate, async (_request, response) => {
    const { classes } = await getSchool(database);
    response.json(classes.map((id, sortOrder) => ({ id, label: id, sortOrder })));
  });

  router.get('/config/parity', authenticate, async (_request, response) => {
    const { weekParity } = await getSchool(database);
    response.json(weekParity);
  });

  router.get('/config/school', async (_request, response) => {
    const { name, periods, holidays, subjects, allergens, legalNoticeUrl, privacyPolicyUrl } =
      await getSchool(database);
    response.json({
      name,
      periods,
      holidays,
      subjects,
      allergens,
      legalNoticeUrl,
      privacyPolicyUrl,
    });
  });
}
