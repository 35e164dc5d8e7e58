import { createSessionResolver } from '../services/session.service.js';

/** Sets `request.session` from the bearer token, or fails with 401. */
export function createAuthenticate(database) {
  const resolveSession = createSessionResolver(database);
  return async (request, _response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.session = await resolveSession(token);
    next();
  };
}
