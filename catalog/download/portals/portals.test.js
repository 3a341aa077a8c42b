import {
  STORES_NAME,
  YESTERDAY,
  createDownloadFixture,
  createFeedBytes,
  createName,
  disposeFixtures,
} from '../../../dev/portals/downloadFixture.js';
import { FAULTS, PORTAL_FAMILIES } from '../../../dev/portals/startPortal.js';
import { CHAINS } from '../../chains.js';
import { LISTERS_BY_FAMILY } from './index.js';

const FULL_NAME = createName('PriceFull', 1, 6);
const BASIC_NAMES = [STORES_NAME, FULL_NAME];

const createFullNames = (storeCount) =>
  Array.from({ length: storeCount }, (_, index) => createName('PriceFull', index + 1, 6));

afterEach(disposeFixtures);

test('at least 25 chains have a portal, each of a supported family', () => {
  const families = CHAINS.filter((chain) => chain.portal).map((chain) => chain.portal.family);
  expect(families.length).toBeGreaterThanOrEqual(25);
  expect(families.filter((family) => !(family in LISTERS_BY_FAMILY))).toEqual([]);
});

test('every portal address is HTTPS and every password is a variable name', () => {
  for (const { portal } of CHAINS.filter((chain) => chain.portal)) {
    expect(portal.url).toMatch(/^https:/);
    expect(portal.passwordVariable ?? 'NONE').toMatch(/^[A-Z_]+$/);
  }
});

describe.each(PORTAL_FAMILIES)('%s', (family) => {
  test('downloads the newest full files of each branch and the deltas after them', async () => {
    const expectedNames = [
      STORES_NAME,
      createName('PriceFull', 1, 6),
      createName('Price', 1, 9),
      createName('PromoFull', 1, 6),
      createName('Promo', 1, 11),
      createName('PriceFull', 2, 6),
    ];
    const olderNames = [createName('PriceFull', 1, 6, YESTERDAY), createName('Price', 1, 3)];
    const fixture = await createDownloadFixture({
      family,
      names: [...expectedNames, ...olderNames],
    });

    const result = await fixture.download();

    expect(result).toMatchObject({ error: null, downloadedCount: 6, failedFiles: [] });
    expect(fixture.listSavedNames()).toEqual(expectedNames.sort());
    expect(fixture.readSavedFile(FULL_NAME)).toEqual(createFeedBytes(FULL_NAME));
  });

  test("uses yesterday's file of a branch that has not published today", async () => {
    const name = createName('PriceFull', 2, 6, YESTERDAY);
    const fixture = await createDownloadFixture({ family, names: [...BASIC_NAMES, name] });
    await fixture.download();
    expect(fixture.listSavedNames()).toContain(name);
  });

  test('a failed listing fails the chain', async () => {
    const fixture = await createDownloadFixture({ family, names: BASIC_NAMES });
    fixture.portal.injectFault('/', { status: 500 });
    expect((await fixture.download()).error).toMatch(/HTTP 500/);
  });

  test('an empty listing fails the chain', async () => {
    const fixture = await createDownloadFixture({ family, names: [] });
    expect((await fixture.download()).error).toMatch(/lists no current PriceFull/);
  });

  test('a maintenance page instead of the listing fails the chain', async () => {
    const fixture = await createDownloadFixture({ family, names: BASIC_NAMES });
    fixture.portal.injectFault('/', { body: '<html><body>Back soon</body></html>' });
    await fixture.download();
    expect(fixture.readReport().failedChainIds).toEqual(['test']);
  });
});

test.each(['shufersal', 'superPharm', 'haziHinam', 'cityMarket'])(
  '%s reads every page, beyond page 99',
  async (family) => {
    const names = [STORES_NAME, ...createFullNames(105)];
    const fixture = await createDownloadFixture({ family, names, pageSize: 1 });
    await fixture.download();
    expect(fixture.listSavedNames()).toEqual(names.sort());
  },
);

test('an empty page inside a listing fails the chain instead of dropping its branches', async () => {
  const names = [STORES_NAME, ...createFullNames(3)];
  const fixture = await createDownloadFixture({ family: 'shufersal', names, pageSize: 1 });
  fixture.portal.injectFault('page=2', { body: '<html><body></body></html>' });
  expect((await fixture.download()).error).toMatch(/page 2 of the listing has no rows/);
});

describe('cerberus', () => {
  async function createProtectedFixture() {
    const fixture = await createDownloadFixture({
      family: 'cerberus',
      names: BASIC_NAMES,
      password: 'a&b =c',
    });
    fixture.chain.portal.passwordVariable = 'TEST_PASSWORD';
    return fixture;
  }

  test('logs in with the password from the environment', async () => {
    const fixture = await createProtectedFixture();
    const result = await fixture.download({ environment: { TEST_PASSWORD: 'a&b =c' } });
    expect(result.error).toBeNull();
  });

  test('names a missing password variable and sends no request', async () => {
    const fixture = await createProtectedFixture();
    expect((await fixture.download()).error).toMatch(/TEST_PASSWORD is not set/);
    expect(fixture.portal.requests).toEqual([]);
  });

  test('tries a wrong password once and keeps it out of the report', async () => {
    const fixture = await createProtectedFixture();
    const result = await fixture.download({ environment: { TEST_PASSWORD: 'outdated' } });
    expect(result.error).toMatch(/login rejected for user TestChain/);
    expect(fixture.countRequests('/login/user')).toBe(1);
    expect(JSON.stringify(fixture.readReport())).not.toContain('outdated');
  });

  test('logs in again when the session expires', async () => {
    const names = [STORES_NAME, ...createFullNames(3)];
    const fixture = await createDownloadFixture({ family: 'cerberus', names });
    fixture.portal.injectFault('/file/json/dir', (_, sendAnswer) => {
      sendAnswer();
      fixture.portal.expireCredentials();
    });
    await fixture.download();
    expect(fixture.listSavedNames()).toEqual(names.sort());
  });

  test('downloads lower-case names', async () => {
    const name = createName('pricefull', 39, 6);
    const fixture = await createDownloadFixture({ family: 'cerberus', names: [STORES_NAME, name] });
    await fixture.download();
    expect(fixture.listSavedNames()).toContain(name);
  });
});

describe('shufersal', () => {
  test('lists a branch again when its link has expired', async () => {
    const fixture = await createDownloadFixture({ family: 'shufersal', names: BASIC_NAMES });
    const expireLinks = (_, sendAnswer) => {
      fixture.portal.expireCredentials();
      sendAnswer();
    };
    fixture.portal.injectFault('/blob/', expireLinks, 1);
    await fixture.download();
    expect(fixture.listSavedNames()).toEqual([...BASIC_NAMES].sort());
  });

  test('reports a fresh link that is refused, without its signature', async () => {
    const fixture = await createDownloadFixture({ family: 'shufersal', names: BASIC_NAMES });
    fixture.portal.injectFault('/blob/', { status: 403 });
    expect((await fixture.download()).error).toMatch(/^access refused with HTTP 403 at [^?]+$/);
  });
});

test('bina finds a branch that the 1,000-row cut hides', async () => {
  const hiddenName = createName('PriceFull', 99, 6, '20270101');
  const history = Array.from({ length: 1000 }, (_, index) =>
    createName('PriceFull', 1 + (index % 50), 1 + Math.floor(index / 50), YESTERDAY),
  );
  const names = [STORES_NAME, hiddenName, ...history];
  const fixture = await createDownloadFixture({ family: 'bina', names });
  await fixture.download();
  expect(fixture.listSavedNames()).toContain(hiddenName);
});

describe('laibcatalog', () => {
  test('ignores a feed id without branches', async () => {
    const fixture = await createDownloadFixture({ family: 'laibcatalog', names: BASIC_NAMES });
    fixture.chain.feedIds.push('7290000000027');
    expect((await fixture.download()).error).toBeNull();
  });

  test('outlasts a period without answers', async () => {
    const fixture = await createDownloadFixture({ family: 'laibcatalog', names: BASIC_NAMES });
    fixture.portal.injectFault('getfiles', FAULTS.hang, 1);
    const result = await fixture.download({ httpOptions: { timeoutMs: 1000, retryCount: 4 } });
    expect(result.error).toBeNull();
  });
});
