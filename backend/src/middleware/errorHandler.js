import { HttpError } from '../HttpError.js';

/** Converts a 4xx raised by Express or its body parser. Returns null for an unexpected error. */
function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.type === 'entity.too.large') {
    return new HttpError(413, `The body exceeds the limit of ${error.limit / 1_000_000} MB`);
  }
  if (error.type === 'entity.parse.failed') {
    return new HttpError(400, 'The body is not a valid JSON object');
  }
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError ? new HttpError(error.status, error.message) : null;
}

export function rejectUnknownRoute() {
  throw new HttpError(404, 'No such route');
}

/** Sends `{ error, field }`. The app identifies this server's errors by `field` being present. */
export function createErrorHandler(logger) {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);

    let httpError = convertToHttpError(error);
    if (!httpError) {
      // The stack only: the error's other properties can hold request data.
      logger.error({ stack: error.stack }, 'Request failed');
      httpError = new HttpError(500, 'Internal server error');
    }

    const { status, message, field = null, retryAfterSeconds } = httpError;
    if (retryAfterSeconds != null) response.set('Retry-After', Math.ceil(retryAfterSeconds));
    response.set('Cache-Control', 'no-store');
    response.status(status).json({ error: message, field });
  };
}
