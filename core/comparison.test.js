import { createBranches, createOffer, createOffers } from '../dev/testing/basketFixtures.js';
import { AS_OF, DAY_MS, NOW } from '../dev/testing/catalogFixtures.js';
import { compareOffers } from './comparison.js';

function compare(cells, options) {
  const branches = createBranches(cells.length);
  return compareOffers({
    offers: createOffers(cells),
    branches,
    quantity: 1,
    now: NOW,
    ...options,
  });
}

const getGroupIds = ({ groups }) =>
  groups.map(({ branch, otherBranches }) => [branch, ...otherBranches].map(({ id }) => id).join());

test('orders by effective price, then by distance', () => {
  const comparison = compare([500, createOffer(900, { bundlePrice: 400 }), 500, null]);
  expect(getGroupIds(comparison)).toEqual(['b1', 'b0', 'b2']);
});

test("raising the quantity to a bundle's changes the order", () => {
  const cells = [400, createOffer(500, { bundleQuantity: 2, bundlePrice: 600 })];
  const orders = [1, 2].map((quantity) => getGroupIds(compare(cells, { quantity })));
  expect(orders).toEqual([
    ['b0', 'b1'],
    ['b1', 'b0'],
  ]);
});

test('returns null when no branch in range stocks the product', () => {
  expect(compare([null, 500], { branches: createBranches(1) })).toBeNull();
});

test('gives the price range', () => {
  expect(compare([500, 900, 300])).toMatchObject({ lowestTotal: 300, highestTotal: 900 });
});

describe('saving', () => {
  const cells = [null, 500, 900, 300];

  test('is against the nearest branch that stocks the product', () => {
    expect(compare(cells)).toMatchObject({ nearestBranchId: 'b1', saving: 200 });
  });

  test('is against the current branch', () => {
    expect(compare(cells, { currentBranchId: 'b2' }).saving).toBe(600);
  });

  test('ignores a current branch that lacks the product', () => {
    expect(compare(cells, { currentBranchId: 'b0' }).reference.branch.id).toBe('b1');
  });
});

describe('groups', () => {
  const branches = createBranches(3, 1);

  test('branches of one chain with the same offer collapse into the nearest', () => {
    expect(getGroupIds(compare([500, 600, 500], { branches }))).toEqual(['b0,b2', 'b1']);
  });

  test('a branch with a club promotion stays apart', () => {
    const cells = [500, createOffer(500, { bundlePrice: 400, condition: 'club' }), 500];
    expect(getGroupIds(compare(cells, { branches }))).toEqual(['b0,b2', 'b1']);
  });

  test('an ended promotion does not keep a branch apart', () => {
    const cells = [500, createOffer(500, { bundlePrice: 400, endsAt: AS_OF }), 500];
    expect(getGroupIds(compare(cells, { branches, now: NOW + 1 }))).toEqual(['b0,b1,b2']);
  });

  test('the current branch stays apart', () => {
    const comparison = compare([500, 500, 500], { branches, currentBranchId: 'b1' });
    expect(getGroupIds(comparison)).toEqual(['b0,b2', 'b1']);
  });

  test('a branch with old prices stays apart', () => {
    const oldBranch = { ...branches[1], priceUpdatedAt: new Date(NOW - 4 * DAY_MS).toISOString() };
    const comparison = compare([500, 500], { branches: [branches[0], oldBranch] });
    expect(getGroupIds(comparison)).toEqual(['b0', 'b1']);
  });
});
