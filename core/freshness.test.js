import { NOW } from '../dev/testing/catalogFixtures.js';
import { getStaleDate, hasOldPrices } from './freshness.js';
import { HOUR_MS } from './time.js';

const getTimeAgo = (hours) =>
  hours === null ? null : new Date(NOW - hours * HOUR_MS).toISOString();

test.each([
  ['is current for 24 hours after a sync', 24, 30, null],
  ['dates from the sync after 24 hours', 30, 35, 30],
  ['dates from a publication that was old at the sync', 30, 100, 100],
  ['dates from a publication that has become old since the sync', 10, 50, 50],
  ['is current without a publication time', 1, null, null],
])('a snapshot %s', (_, syncAge, publicationAge, expectedAge) => {
  const snapshot = { lastSyncAt: getTimeAgo(syncAge), publishedAt: getTimeAgo(publicationAge) };
  expect(getStaleDate(snapshot, NOW)).toBe(getTimeAgo(expectedAge));
});

test("a branch's prices are old after 3 days", () => {
  const branches = [72, 73].map((hours) => ({ priceUpdatedAt: getTimeAgo(hours) }));
  expect(branches.map((branch) => hasOldPrices(branch, NOW))).toEqual([false, true]);
});
