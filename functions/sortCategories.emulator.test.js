import { MAX_ITEM_NAME_LENGTH, MAX_SORT_NAME_COUNT } from '../core/limits.js';
import { callFunction, waitForLog } from '../dev/emulators/testHelpers.js';
import { FAILURE_TRIGGERS } from '../dev/model/failureTriggers.js';

const PRIVATE_NAME = 'private-item-name';

// An address of its own keeps this file's calls out of the rate limit of other test files.
const headers = { 'X-Forwarded-For': '203.0.113.10' };

const callSort = (data) => callFunction({ name: 'sortCategories', data, headers });

test('answers one category for each name, in order', async () => {
  const { result } = await callSort({ names: ['חלב', 'עגבניות', 'bread'] });
  expect(result).toEqual({ categories: ['dairy_eggs', 'produce', 'bakery'] });
});

test('keeps the order of the longest list', async () => {
  const isMilk = Array.from({ length: MAX_SORT_NAME_COUNT }, (_, index) => index % 7 === 0);
  const { result } = await callSort({ names: isMilk.map((value) => (value ? 'חלב' : 'לחם')) });
  expect(result.categories).toEqual(isMilk.map((value) => (value ? 'dairy_eggs' : 'bakery')));
});

test('accepts a name of the maximum length', async () => {
  const { result } = await callSort({ names: ['א'.repeat(MAX_ITEM_NAME_LENGTH)] });
  expect(result.categories).toHaveLength(1);
});

test('replaces an answer outside the fixed set with other', async () => {
  const { result } = await callSort({ names: [FAILURE_TRIGGERS.unknownCategory, 'חלב'] });
  expect(result.categories).toEqual(['other', 'dairy_eggs']);
});

test.each([
  ['null', null],
  ['no names', {}],
  ['a string instead of an array', { names: 'חלב' }],
  ['an empty array', { names: [] }],
  ['an empty name', { names: [''] }],
  ['a name that is not a string', { names: ['חלב', 7] }],
  ['a name that is too long', { names: ['א'.repeat(MAX_ITEM_NAME_LENGTH + 1)] }],
  ['too many names', { names: Array(MAX_SORT_NAME_COUNT + 1).fill('חלב') }],
])('rejects %s', async (_, data) => {
  const { error } = await callSort(data);
  expect(error.status).toBe('INVALID_ARGUMENT');
});

test('fails the whole list when only its last part fails', async () => {
  const names = [...Array(MAX_SORT_NAME_COUNT - 1).fill('חלב'), FAILURE_TRIGGERS.serverError];
  expect(await callSort({ names })).toEqual({ error: expect.any(Object) });
});

describe.each([
  ['tooFewCategories', 'INTERNAL', '1 categories for 2 names'],
  ['tooManyCategories', 'INTERNAL', '3 categories for 2 names'],
  ['malformedJson', 'INTERNAL', 'JSON array'],
  ['wrongShape', 'INTERNAL', 'JSON array'],
  ['truncatedAnswer', 'INTERNAL', 'JSON array'],
  ['noChoices', 'INTERNAL', 'JSON array'],
  ['refusal', 'INTERNAL', 'refused'],
  ['contentFilter', 'INTERNAL', 'refused'],
  ['unauthorized', 'UNAVAILABLE', 'HTTP status 401'],
  ['rateLimited', 'UNAVAILABLE', 'HTTP status 429'],
  ['serverError', 'UNAVAILABLE', 'HTTP status 500'],
  ['droppedConnection', 'UNAVAILABLE', 'no readable response'],
  ['noResponse', 'DEADLINE_EXCEEDED', 'did not answer within'],
])('when the model fails with %s', (failure, status, cause) => {
  let body;

  beforeAll(async () => {
    body = await callSort({ names: [PRIVATE_NAME, FAILURE_TRIGGERS[failure]] });
  });

  test(`the call fails with ${status}`, () => {
    expect(body).toEqual({ error: { status, message: expect.stringContaining(cause) } });
  });

  test('the log has the cause but no name', async () => {
    expect(await waitForLog(cause)).not.toContain(PRIVATE_NAME);
  });
});
