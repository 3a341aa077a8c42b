import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { getClientNetwork } from './rateLimit/getClientNetwork.js';

function parseRequest(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new HttpsError(
      'invalid-argument',
      `${['data', ...issue.path].join('.')}: ${issue.message}`,
    );
  }
  return result.data;
}

/** Logs where `error` was thrown, without its message, which may quote the request. */
function logUnexpectedError(error) {
  logger.error('Unexpected error', {
    errorName: error.name,
    errorCode: error.code,
    stackFrames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  });
}

/**
 * Creates an `onCall` handler that validates the request against `schema`, applies the rate
 * limit, and then runs `handleRequest`. It throws only `HttpsError`, because firebase-functions
 * logs any other error in full.
 */
export function createCallableHandler({ schema, rateLimiter, handleRequest }) {
  return async ({ data, rawRequest }) => {
    try {
      const request = parseRequest(schema, data);
      await rateLimiter.consumeRequest(getClientNetwork(rawRequest.headers['x-forwarded-for']));
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof HttpsError) {
        throw error;
      }
      logUnexpectedError(error);
      throw new HttpsError('internal', 'Unexpected error.');
    }
  };
}
