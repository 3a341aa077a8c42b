import { rankCandidates } from './rankCandidates.js';

const createCandidate = (name) => ({ barcode: '1', name, branchCount: 5, chainIds: ['a', 'b'] });

test('a number in the query matches only the same whole number', () => {
  const candidates = ['רוטב פסטה 260 גרם', 'פסטה מספר 2'].map(createCandidate);
  expect(rankCandidates(candidates, 'פסטה 2').map(({ name }) => name)).toEqual(['פסטה מספר 2']);
});
