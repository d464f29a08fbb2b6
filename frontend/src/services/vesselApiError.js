/**
 * The only error that a VesselApi throws. `kind` is one of:
 * - 'unavailable': timeout, network error, 5xx, 429, or a response that is not our server's.
 * - 'rejected': a 4xx from our server; `message` and `field` are the server's.
 * - 'cancelled': the caller's AbortSignal fired.
 */
export class VesselApiError extends Error {
  name = 'VesselApiError';

  constructor(kind, message, { field = null, cause } = {}) {
    super(message, { cause });
    this.kind = kind;
    this.field = field;
  }
}
