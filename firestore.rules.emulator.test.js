import { readFile } from 'node:fs/promises';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const MAX_QUERY_LIMIT = 5000;
const QUERYABLE_COLLECTIONS = ['chains', 'branches', 'products', 'prices'];
const READABLE_PATHS = [
  'chains/shufersal',
  'branches/shufersal-1',
  'products/7290000000015',
  'prices/shufersal-1_7290000000015',
  'meta/snapshot',
  'packs/0a1b2c',
];
const PRIVATE_PATHS = [
  'rateLimits/counter',
  'meta/other',
  'unknown/document',
  'chains/shufersal/unknown/document',
];
const ALL_PATHS = [...READABLE_PATHS, ...PRIVATE_PATHS];

let environment;

beforeAll(async () => {
  // The SDK warns about every denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: await readFile(new URL('firestore.rules', import.meta.url), 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(ALL_PATHS.map((path) => firestore.doc(path).set({ value: 1 })));
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ['signed out', () => environment.unauthenticatedContext()],
  ['signed in', () => environment.authenticatedContext('shopper')],
])('a client that is %s', (_, createContext) => {
  let firestore;

  beforeAll(() => {
    firestore = createContext().firestore();
  });

  test.each(READABLE_PATHS)('reads %s', async (path) => {
    const snapshot = await firestore.doc(path).get();
    expect(snapshot.data()).toEqual({ value: 1 });
  });

  test.each(PRIVATE_PATHS)('cannot read %s', async (path) => {
    await assertFails(firestore.doc(path).get());
  });

  test.each(QUERYABLE_COLLECTIONS)('queries %s at the maximum limit', async (name) => {
    await assertSucceeds(firestore.collection(name).limit(MAX_QUERY_LIMIT).get());
  });

  test.each(QUERYABLE_COLLECTIONS)('cannot query %s above the maximum limit', async (name) => {
    await assertFails(
      firestore
        .collection(name)
        .limit(MAX_QUERY_LIMIT + 1)
        .get(),
    );
  });

  test.each(QUERYABLE_COLLECTIONS)('cannot query %s without a limit', async (name) => {
    await assertFails(firestore.collection(name).get());
  });

  test.each(['packs', 'meta', 'rateLimits', 'unknown'])('cannot query %s', async (name) => {
    await assertFails(firestore.collection(name).limit(1).get());
  });

  test.each(['prices', 'packs', 'rateLimits'])('cannot query the group %s', async (name) => {
    await assertFails(firestore.collectionGroup(name).limit(1).get());
  });

  test.each(ALL_PATHS)('cannot create a sibling of %s', async (path) => {
    await assertFails(firestore.doc(`${path}-new`).set({ value: 2 }));
  });

  test.each(ALL_PATHS)('cannot update %s', async (path) => {
    await assertFails(firestore.doc(path).update({ value: 2 }));
  });

  test.each(ALL_PATHS)('cannot delete %s', async (path) => {
    await assertFails(firestore.doc(path).delete());
  });
});

// The client SDK has no offset, but the REST API does.
test.each([
  [0, 200],
  [1, 403],
])('a query with offset %i gets HTTP status %i', async (offset, expectedStatus) => {
  const documentsUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${environment.projectId}/databases/(default)/documents`;
  const response = await fetch(`${documentsUrl}:runQuery`, {
    method: 'POST',
    body: JSON.stringify({
      structuredQuery: { from: [{ collectionId: 'prices' }], limit: 1, offset },
    }),
  });
  expect(response.status).toBe(expectedStatus);
});
