import { getUser, updateUser } from '../services/user.service.js';

export function addUserRoutes(router, { database, authenticate }) {
  router.get('/me', authenticate, async (request, response) => {
    response.json(await getUser(database, request.session));
  });

  router.put('/me', authenticate, async (request, response) => {
    response.json(await updateUser(database, request.session, request.body));
  });
}
