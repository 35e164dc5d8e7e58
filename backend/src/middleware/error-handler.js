import { STATUS_CODES } from 'node:http';
import { ApiError } from '../api-error.js';
import { DatabaseUnavailableError } from '../db/database.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable.');
  }
  if (error.type === 'entity.parse.failed') {
    // The parser's own message quotes the body, which may contain a password.
    return new ApiError(400, 'bad_request', 'The request body is not a valid JSON object.');
  }
  if (error.status >= 400 && error.status < 500) {
    const code = STATUS_CODES[error.status].toLowerCase().replaceAll(' ', '_');
    return new ApiError(error.status, code, error.message, { headers: error.headers });
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request.');
}

export function rejectUnknownRoute(request) {
  throw new ApiError(404, 'not_found', `Nothing is served at ${request.method} ${request.path}.`);
}

/** Answers every error with `{ code, message }`, and logs the server's own failures. */
export function createErrorHandler(logger) {
  return (error, request, response, _next) => {
    const { status, code, message, headers } = toApiError(error);
    if (status >= 500) {
      const level = status === 503 ? 'warn' : 'error';
      logger[level]({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    if (response.headersSent) return response.destroy();

    // The static file middleware sets its headers before it opens the file.
    response.removeHeader('Content-Encoding');
    response.status(status).set(headers).set('Cache-Control', 'no-store');
    response.type('json').json({ code, message });
  };
}
