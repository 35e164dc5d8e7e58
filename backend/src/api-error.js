/** An error that is answered with `status`, `headers` and the body `{ code, message }`. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(status, code, message, { headers = {}, cause } = {}) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.headers = headers;
  }
}
