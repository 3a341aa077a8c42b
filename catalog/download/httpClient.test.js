import { execFileSync } from 'node:child_process';
import {
  STORES_NAME,
  createDownloadFixture,
  createFeedBytes,
  createName,
  disposeFixtures,
} from '../../dev/portals/downloadFixture.js';
import { FAULTS } from '../../dev/portals/startPortal.js';
import { USER_AGENT, resolveLink } from './sendRequest.js';

const FULL_NAME = createName('PriceFull', 1, 6);
const MANY_NAMES = Array.from({ length: 40 }, (_, index) => createName('PriceFull', index + 1, 6));

const createFixture = (options) =>
  createDownloadFixture({ family: 'laibcatalog', names: [STORES_NAME, FULL_NAME], ...options });

afterEach(disposeFixtures);

test('every request names the importer in its User-Agent', async () => {
  const fixture = await createFixture({ family: 'cerberus' });
  await fixture.download();
  const userAgents = new Set(fixture.portal.requests.map(({ headers }) => headers['user-agent']));
  expect([...userAgents]).toEqual([USER_AGENT]);
});

test.each([
  ['HTTP 500', { status: 500 }],
  ['HTTP 429', { status: 429, headers: { 'retry-after': '0' } }],
  ['a dropped connection', FAULTS.dropConnection],
  ['a truncated gzip', { body: createFeedBytes(FULL_NAME).subarray(0, 30) }],
])('retries a file after %s', async (_, fault) => {
  const fixture = await createFixture();
  fixture.portal.injectFault(FULL_NAME, fault, 2);
  await fixture.download();
  expect(fixture.readSavedFile(FULL_NAME)).toEqual(createFeedBytes(FULL_NAME));
});

test('stops after the configured number of retries', async () => {
  const fixture = await createFixture();
  fixture.portal.injectFault('getfiles', { status: 503 });
  await fixture.download({ httpOptions: { retryCount: 3 } });
  expect(fixture.countRequests('getfiles')).toBe(4);
});

test('does not retry sooner than a long Retry-After allows', async () => {
  const fixture = await createFixture();
  fixture.portal.injectFault('getfiles', { status: 429, headers: { 'retry-after': '3600' } });
  await fixture.download();
  expect(fixture.countRequests('getfiles')).toBe(1);
});

test.each([
  ['never answers', FAULTS.hang],
  ['stalls inside the body', FAULTS.stallBody],
])('times out when the portal %s', async (_, fault) => {
  const fixture = await createFixture();
  fixture.portal.injectFault('getfiles', fault);
  const result = await fixture.download({ httpOptions: { timeoutMs: 50 } });
  expect(result.error).toMatch(/timed out after 0.05 s/);
});

test.each([403, 247])('reports status %i as a refusal and does not retry', async (status) => {
  const fixture = await createFixture();
  fixture.portal.injectFault('/', { status, body: '[]' });
  expect((await fixture.download()).error).toMatch(`access refused with HTTP ${status}`);
  expect(fixture.portal.requests).toHaveLength(1);
});

test('a refused file ends the requests to that portal', async () => {
  const fixture = await createFixture({ names: MANY_NAMES });
  fixture.portal.injectFault('PriceFull', { status: 403 });
  await fixture.download({ httpOptions: { concurrency: 1 } });
  expect(fixture.countRequests('PriceFull')).toBe(1);
});

test('a portal that goes down after the listing is not asked for every file', async () => {
  const fixture = await createFixture({ names: MANY_NAMES });
  fixture.portal.injectFault('PriceFull', { status: 502 });
  const result = await fixture.download({ httpOptions: { concurrency: 1, retryCount: 0 } });
  expect(result.error).toMatch(/8 files in a row failed: HTTP 502/);
  expect(fixture.countRequests('PriceFull')).toBe(8);
});

test('chains on one host share its concurrency limit', async () => {
  const fixture = await createFixture({ names: [STORES_NAME, ...MANY_NAMES] });
  let activeCount = 0;
  let peakCount = 0;
  fixture.portal.injectFault('PriceFull', (_, sendAnswer) => {
    activeCount += 1;
    peakCount = Math.max(peakCount, activeCount);
    setTimeout(() => {
      activeCount -= 1;
      sendAnswer();
    }, 10);
  });
  const chains = [fixture.chain, { ...fixture.chain, id: 'second' }];
  await fixture.download({ chains, httpOptions: { concurrency: 2 } });
  expect(fixture.countRequests('PriceFull')).toBe(80);
  expect(peakCount).toBeLessThanOrEqual(2);
});

test('a redirect loop fails the chain', async () => {
  const fixture = await createFixture();
  fixture.portal.injectFault('/', { status: 302, headers: { location: '/loop' } });
  expect((await fixture.download()).error).toMatch(/more than 5 redirects/);
});

test('refuses a certificate that it cannot verify', async () => {
  const pem = execFileSync(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=127.0.0.1 -keyout -'.split(' '),
    { stdio: 'pipe' },
  );
  const fixture = await createFixture({ tls: { key: pem, cert: pem } });
  expect((await fixture.download()).error).toMatch(/TLS certificate not trusted/);
  expect(fixture.portal.requests).toEqual([]);
});

test('an HTTP link on an HTTPS page is upgraded', () => {
  expect(resolveLink('http://files.invalid/a.gz', 'https://portal.invalid/')).toBe(
    'https://files.invalid/a.gz',
  );
});
