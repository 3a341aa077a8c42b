import { deleteApp, initializeApp } from 'firebase/app';
import { MAX_ITEM_NAME_LENGTH, MAX_SORT_NAME_COUNT } from '../../core/limits.js';
import { createFunctionsClient } from './createFunctionsClient.js';

const LONG_LIST = Array(2 * MAX_SORT_NAME_COUNT + 1).fill('חלב');

let firebaseApp;
let fetchSpy;
let client;

const readData = ({ body }) => JSON.parse(body).data;
const createSortResponse = (categories) => Response.json({ result: { categories } });
const respondToSort = async (_, request) =>
  createSortResponse(readData(request).names.map(() => 'dairy_eggs'));

beforeEach(() => {
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(respondToSort);
  firebaseApp = initializeApp({ projectId: 'demo-client', apiKey: 'api-key', appId: 'app-id' });
  client = createFunctionsClient(firebaseApp);
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await deleteApp(firebaseApp);
});

describe('sortCategories', () => {
  test('sends the names and no identifier to the Tel Aviv region', async () => {
    await client.sortCategories(['חלב']);
    expect(fetchSpy.mock.calls).toEqual([
      [
        'https://me-west1-demo-client.cloudfunctions.net/sortCategories',
        {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: '{"data":{"names":["חלב"]}}',
        },
      ],
    ]);
  });

  test('makes no call for an empty list', async () => {
    expect(await client.sortCategories([])).toEqual([]);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('splits a list that is longer than one call takes', async () => {
    await client.sortCategories(LONG_LIST);
    const nameCounts = fetchSpy.mock.calls.map(([, request]) => readData(request).names.length);
    expect(nameCounts).toEqual([MAX_SORT_NAME_COUNT, MAX_SORT_NAME_COUNT, 1]);
  });

  test('truncates a name that is longer than the function takes', async () => {
    await client.sortCategories(['א'.repeat(MAX_ITEM_NAME_LENGTH + 1)]);
    expect(readData(fetchSpy.mock.calls[0][1]).names).toEqual(['א'.repeat(MAX_ITEM_NAME_LENGTH)]);
  });

  test('rejects when one batch fails', async () => {
    fetchSpy.mockResolvedValueOnce(Response.json({}, { status: 429 }));
    await expect(client.sortCategories(LONG_LIST)).rejects.toMatchObject({
      code: 'functions/resource-exhausted',
    });
  });

  test('rejects an answer of the wrong length', async () => {
    fetchSpy.mockResolvedValue(createSortResponse(['bakery']));
    await expect(client.sortCategories(['חלב', 'לחם'])).rejects.toMatchObject({
      code: 'functions/internal',
    });
  });

  test('replaces a category that this version does not know with other', async () => {
    fetchSpy.mockResolvedValue(createSortResponse(['electronics']));
    expect(await client.sortCategories(['סוללות'])).toEqual(['other']);
  });

  test('times out 15 seconds after the start, however many batches there are', async () => {
    jest.useFakeTimers();
    fetchSpy.mockReturnValue(new Promise(() => {}));
    const onError = jest.fn();
    client.sortCategories(LONG_LIST).catch(onError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError.mock.calls[0][0].code).toBe('functions/deadline-exceeded');
  });
});

describe('geocodeAddress', () => {
  test('sends the address and no identifier', async () => {
    fetchSpy.mockResolvedValue(Response.json({ result: { notFound: true } }));
    await client.geocodeAddress('חיפה');
    expect(fetchSpy.mock.calls[0][1]).toEqual({
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{"data":{"address":"חיפה"}}',
    });
  });

  test('rejects when the network fails', async () => {
    fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
    await expect(client.geocodeAddress('חיפה')).rejects.toMatchObject({
      code: 'functions/internal',
    });
  });
});
