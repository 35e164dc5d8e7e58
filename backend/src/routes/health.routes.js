import { listImportStates } from '../db/imports.db.js';

export function addHealthRoutes(router, { database }) {
  router.get('/health', async (_request, response) => {
    const states = await listImportStates(database);
    const imports = Object.fromEntries(
      states.map(({ name, ageSeconds, isFailing }) => [name, { ageSeconds, isFailing }]),
    );
    response.json({ database: 'ok', imports });
  });
}
