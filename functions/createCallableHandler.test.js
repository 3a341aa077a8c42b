import * as logger from 'firebase-functions/logger';
import { createCallableHandler } from './createCallableHandler.js';
import { geocodeRequestSchema } from './requestSchemas.js';

jest.mock('firebase-functions/logger');

const ADDRESS = 'הרצל 40 רמת גן';

function callHandler({ data = { address: ADDRESS }, consumeRequest = jest.fn(), handleRequest }) {
  const handler = createCallableHandler({
    schema: geocodeRequestSchema,
    rateLimiter: { consumeRequest },
    handleRequest,
  });
  return handler({ data, rawRequest: { headers: {} } });
}

function throwWithAddress({ address }) {
  throw new TypeError(`Cannot parse\n${address}`);
}

afterEach(() => jest.clearAllMocks());

test('names the invalid field', async () => {
  await expect(callHandler({ data: { address: 7 } })).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining('data.address'),
  });
});

test('does not count an invalid request against the rate limit', async () => {
  const consumeRequest = jest.fn();
  await expect(callHandler({ data: null, consumeRequest })).rejects.toThrow();
  expect(consumeRequest).not.toHaveBeenCalled();
});

test('does not serve a request when the rate limiter fails', async () => {
  const consumeRequest = jest.fn().mockRejectedValue(new Error('Firestore is unavailable'));
  const handleRequest = jest.fn();
  await expect(callHandler({ consumeRequest, handleRequest })).rejects.toThrow();
  expect(handleRequest).not.toHaveBeenCalled();
});

test('hides the message of an unexpected error from the caller', async () => {
  await expect(callHandler({ handleRequest: throwWithAddress })).rejects.toMatchObject({
    code: 'internal',
    message: 'Unexpected error.',
  });
});

test('logs the stack of an unexpected error without its message', async () => {
  await expect(callHandler({ handleRequest: throwWithAddress })).rejects.toThrow();
  const log = JSON.stringify(logger.error.mock.calls);
  expect(log).toContain('throwWithAddress');
  expect(log).not.toContain(ADDRESS);
});
