import { CHAINS, findChainByFeedId } from './chains.js';

function computeContrastWithWhite(colour) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(colour.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

test.each(['id', 'feedIds', 'colour'])('no two chains share a value of %s', (field) => {
  const values = CHAINS.flatMap((chain) => chain[field]);
  expect(new Set(values).size).toBe(values.length);
});

test('white text has a contrast of at least 4.5 on every chain colour', () => {
  expect(CHAINS.filter(({ colour }) => computeContrastWithWhite(colour) < 4.5)).toEqual([]);
});

test('an alias finds the same chain as the main feed id', () => {
  expect(findChainByFeedId('72906390').id).toBe('stop-market');
});

test('a password is named by an environment variable', () => {
  const variables = CHAINS.map(({ portal }) => portal?.passwordVariable).filter(Boolean);
  expect(variables.filter((name) => !/^PORTAL_PASSWORD_[A-Z_]+$/.test(name))).toEqual([]);
});
