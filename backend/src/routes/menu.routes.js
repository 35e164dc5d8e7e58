import { listMenuDays } from '../db/menu.db.js';
import { getMonday } from '../school-time.js';
import { getSchoolToday } from '../services/school.service.js';

export function addMenuRoutes(router, { database, authenticate }) {
  router.get('/menu', authenticate, async (_request, response) => {
    const monday = getMonday(await getSchoolToday(database));
    response.json(await listMenuDays(database, monday));
  });
}
