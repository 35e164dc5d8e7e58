import { deleteSession } from '../db/sessions.db.js';

export function addAuthRoutes(router, { database, signInService, authenticate }) {
  router.post('/auth/login', async (request, response) => {
    const session = await signInService.signIn({
      username: request.body.username,
      password: request.body.password,
      address: request.ip,
      isAborted: () => response.destroyed,
    });
    response.json(session);
  });

  router.post('/auth/logout', authenticate, async (request, response) => {
    await deleteSession(database, request.session.id);
    response.status(204).end();
  });
}
