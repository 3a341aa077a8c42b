import { DAY_MS } from '../../../core/time.js';
import { selectBranchFiles } from './selectBranchFiles.js';

const createFile = (type, isFull, day, rowCount = 10) => ({
  type,
  isFull,
  time: day * DAY_MS,
  rowCount,
});

test('selects the last full file and the deltas after it', () => {
  const files = [
    createFile('price', false, 1),
    createFile('price', true, 2),
    createFile('price', false, 3),
  ];
  expect(selectBranchFiles(files, 0)).toMatchObject({
    priceFiles: files.slice(1),
    priceTime: 3 * DAY_MS,
  });
});

test('a delta long after the full file does not renew its date', () => {
  const files = [createFile('price', true, 1), createFile('price', false, 100)];
  expect(selectBranchFiles(files, 0).priceTime).toBe(DAY_MS);
});

test('a small delta alone is not a price list', () => {
  expect(selectBranchFiles([createFile('price', false, 1)], 0)).toBeNull();
});

test('a delta as large as a full file stands alone', () => {
  expect(selectBranchFiles([createFile('price', false, 1, 10_000)], 0).priceFiles).toHaveLength(1);
});

test('ignores a promotion file much older than the prices', () => {
  const files = [createFile('promotion', true, 1), createFile('price', true, 100)];
  expect(selectBranchFiles(files, 0).promotionFiles).toEqual([]);
});
