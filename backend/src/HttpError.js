/**
 * An error that the error handler sends to the client as `{ error: message, field }`.
 * `field` is the path of the rejected input; `retryAfterSeconds` sets the Retry-After header.
 */
export class HttpError extends Error {
  name = 'HttpError';

  constructor(status, message, { field, retryAfterSeconds } = {}) {
    super(message);
    this.status = status;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
