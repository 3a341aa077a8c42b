import { MAX_SORT_NAME_COUNT } from '../../core/limits.js';
import { createTestApp } from '../../dev/emulators/testHelpers.js';
import { FAILURE_TRIGGERS } from '../../dev/model/failureTriggers.js';
import { createFunctionsClient } from './createFunctionsClient.js';

const client = createFunctionsClient(createTestApp());

test('sorts a list that needs two calls, in order', async () => {
  const categories = await client.sortCategories([
    ...Array(MAX_SORT_NAME_COUNT).fill('חלב'),
    'לחם',
  ]);
  expect(categories).toEqual([...Array(MAX_SORT_NAME_COUNT).fill('dairy_eggs'), 'bakery']);
});

test("rejects with the function's error code", async () => {
  await expect(client.sortCategories([FAILURE_TRIGGERS.serverError])).rejects.toMatchObject({
    code: 'functions/unavailable',
  });
});

test('geocodes an address', async () => {
  expect(await client.geocodeAddress('חיפה')).toMatchObject({ precision: 'locality' });
});
