import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  FEED_ID,
  STORES_NAME,
  YESTERDAY,
  createDownloadFixture,
  createFeedBytes,
  createName,
  disposeFixtures,
} from '../../dev/portals/downloadFixture.js';

const OLD_FULL_NAME = createName('PriceFull', 1, 6, YESTERDAY);
const FULL_NAME = createName('PriceFull', 1, 6);
const OTHER_BRANCH_NAME = createName('PriceFull', 2, 6);

const createFixture = (names, options) =>
  createDownloadFixture({ family: 'cerberus', names: [STORES_NAME, ...names], ...options });

function expectSavedNames(fixture, names) {
  expect(fixture.listSavedNames()).toEqual([STORES_NAME, ...names].sort());
}

afterEach(disposeFixtures);

describe('resuming', () => {
  test('a second run downloads only the new files', async () => {
    const fixture = await createFixture([FULL_NAME]);
    await fixture.download();
    fixture.publish([createName('Price', 1, 9)]);
    expect((await fixture.download()).downloadedCount).toBe(1);
    expect(fixture.countRequests(FULL_NAME)).toBe(1);
  });

  test('a file that failed is downloaded by the next run', async () => {
    const fixture = await createFixture([FULL_NAME, OTHER_BRANCH_NAME]);
    fixture.portal.injectFault(FULL_NAME, { status: 404 }, 1);
    await fixture.download();
    await fixture.download();
    expectSavedNames(fixture, [FULL_NAME, OTHER_BRANCH_NAME]);
  });

  test("deletes a killed run's partial file", async () => {
    const fixture = await createFixture([FULL_NAME]);
    await fixture.download();
    writeFileSync(path.join(fixture.chainDirectory, `.partial-${OLD_FULL_NAME}`), '<Ro');
    await fixture.download();
    expectSavedNames(fixture, [FULL_NAME]);
  });
});

describe('deleting', () => {
  test('a new full file replaces the previous one and its deltas', async () => {
    const fixture = await createFixture([OLD_FULL_NAME, createName('Price', 1, 9, YESTERDAY)]);
    await fixture.download();
    fixture.publish([FULL_NAME]);
    expect((await fixture.download()).deletedCount).toBe(2);
    expectSavedNames(fixture, [FULL_NAME]);
  });

  test('a name in the current form replaces one in the older form', async () => {
    const fixture = await createFixture([`PriceFull${FEED_ID}-0001-${YESTERDAY}0600.gz`]);
    await fixture.download();
    fixture.publish([FULL_NAME]);
    await fixture.download();
    expectSavedNames(fixture, [FULL_NAME]);
  });

  test("a closed branch's file is deleted after 30 days", async () => {
    const fixture = await createFixture([OTHER_BRANCH_NAME]);
    await fixture.download();
    const laterName = createName('PriceFull', 1, 6, '20270215');
    fixture.publish([laterName]);
    await fixture.download({ now: Date.parse('2027-02-15T12:00:00Z') });
    expectSavedNames(fixture, [laterName]);
  });

  test('files that are not feeds are left alone', async () => {
    const fixture = await createFixture([FULL_NAME]);
    await fixture.download();
    writeFileSync(path.join(fixture.chainDirectory, 'notes.txt'), '');
    await fixture.download();
    expectSavedNames(fixture, [FULL_NAME, 'notes.txt']);
  });

  test('a chain that fails keeps its files', async () => {
    const fixture = await createFixture([FULL_NAME]);
    await fixture.download();
    fixture.portal.injectFault('/', { status: 500 });
    await fixture.download();
    expectSavedNames(fixture, [FULL_NAME]);
  });
});

describe('a bad file', () => {
  test.each([
    ['is gone', { status: 404 }, /HTTP 404/],
    ['is truncated', { body: createFeedBytes(FULL_NAME).subarray(0, 30) }, /truncated/],
    ['is an HTML page', { body: '<!DOCTYPE html><html></html>' }, /HTML page/],
  ])('that %s is reported, and the previous full file is used', async (_, fault, reason) => {
    const fixture = await createFixture([OLD_FULL_NAME, FULL_NAME]);
    fixture.portal.injectFault(FULL_NAME, fault);
    expect(await fixture.download()).toMatchObject({
      error: null,
      failedFiles: [{ name: FULL_NAME, reason: expect.stringMatching(reason) }],
    });
    expectSavedNames(fixture, [OLD_FULL_NAME]);
  });

  test('deltas after a failed full file are not put on the previous one', async () => {
    const earlierDelta = createName('Price', 1, 9, YESTERDAY);
    const laterDelta = createName('Price', 1, 9);
    const fixture = await createFixture([OLD_FULL_NAME, earlierDelta, FULL_NAME, laterDelta]);
    fixture.portal.injectFault(FULL_NAME, { status: 404 });
    await fixture.download();
    expectSavedNames(fixture, [OLD_FULL_NAME, earlierDelta]);
  });

  test('deltas after a failed delta are not downloaded', async () => {
    const deltas = [7, 8, 9].map((hour) => createName('Price', 1, hour));
    const fixture = await createFixture([FULL_NAME, ...deltas]);
    fixture.portal.injectFault(deltas[1], { status: 404 });
    await fixture.download();
    expectSavedNames(fixture, [FULL_NAME, deltas[0]]);
  });

  test('a full file with the NULL prefix does not replace a real one', async () => {
    const fixture = await createFixture([FULL_NAME, createName('NULLPriceFull', 1, 9)]);
    await fixture.download();
    expect(fixture.listSavedNames()).toContain(FULL_NAME);
  });

  test('a file dated in the future is ignored', async () => {
    const fixture = await createFixture([FULL_NAME, createName('PriceFull', 1, 6, '20720110')]);
    await fixture.download();
    expectSavedNames(fixture, [FULL_NAME]);
  });

  test('a listed name with a path separator is ignored', async () => {
    const name = `${OTHER_BRANCH_NAME}/../../outside.gz`;
    const fixture = await createFixture([FULL_NAME, name]);
    expect(await fixture.download()).toMatchObject({ downloadedCount: 2, failedFiles: [] });
  });
});

describe('the report', () => {
  test('a chain fails when most of its price files do', async () => {
    const fixture = await createFixture([FULL_NAME, OTHER_BRANCH_NAME]);
    fixture.portal.injectFault('PriceFull', { status: 404 });
    expect((await fixture.download()).error).toBe('PriceFull failed for 2 of 2 branches');
  });

  test('a chain without a Stores file fails', async () => {
    const fixture = await createFixture([], { names: [FULL_NAME] });
    expect((await fixture.download()).error).toMatch(/no Stores file/);
  });

  test('one failed chain does not stop another', async () => {
    const failing = await createFixture([], { id: 'failing' });
    const fixture = await createFixture([FULL_NAME]);
    await fixture.download({ chains: [failing.chain, fixture.chain] });
    expect(fixture.readReport().failedChainIds).toEqual(['failing']);
    expectSavedNames(fixture, [FULL_NAME]);
  });

  test("a chain inside a failed chain's feed fails too", async () => {
    const fixture = await createFixture([]);
    const child = { id: 'child', portal: null, parentFeed: { chainId: 'test' } };
    await fixture.download({ chains: [fixture.chain, child] });
    expect(fixture.readReport().failedChainIds).toEqual(['test', 'child']);
  });

  test("a run for one chain replaces only that chain's entry", async () => {
    const failing = await createFixture([], { id: 'failing' });
    const fixture = await createFixture([]);
    const chains = [failing.chain, fixture.chain];
    await fixture.download({ chains });
    fixture.publish([FULL_NAME]);
    await fixture.download({ chains, chainId: 'test' });
    expect(fixture.readReport().failedChainIds).toEqual(['failing']);
  });
});
