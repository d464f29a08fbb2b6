import { rateLimit } from 'express-rate-limit';
import { HttpError } from '../HttpError.js';

const WINDOW_MS = 60_000;

/** Counts per client address (per /56 for IPv6) in this process's memory, and sets Retry-After. */
export function createRateLimiter(requestsPerMinute) {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // This check would write the client's address to the log.
    validate: { ip: false },
    handler: (_request, _response, next) => {
      next(new HttpError(429, `The limit is ${requestsPerMinute} requests per minute`));
    },
  });
}
