/**
 * A failure to get something from a portal. `code` is one of:
 * - `refused`: the portal denies access, rejects the login or has an unverifiable certificate
 * - `rejected`: another 4xx status, such as 404 for a listed file that is gone
 * - `unavailable`: a network error, a timeout, or a status that asks for a retry
 * - `invalid`: the response is not what the protocol promises
 * - `html`: a web page arrived instead of a feed file
 */
export class PortalError extends Error {
  name = 'PortalError';

  constructor(code, message, { status = null, retryAfterMs = 0 } = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}
