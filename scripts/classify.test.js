import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const SCRIPT_PATH = fileURLToPath(new URL('./classify.js', import.meta.url));

function runClassify(input) {
  const output = execFileSync(process.execPath, [SCRIPT_PATH], { input, encoding: 'utf8' });
  return output.split('\n').slice(0, -1).map(JSON.parse);
}

const listCategories = (input) => runClassify(input).map(({ category }) => category);

test('writes the category and the confidence of a name as JSON', () => {
  expect(runClassify('לחם\n')).toEqual([{ category: 'bakery', isConfident: true }]);
});

test('answers a blank line too', () => {
  expect(listCategories('לחם\n\nmilk\n')).toEqual(['bakery', 'other', 'dairy_eggs']);
});

test('reads a file saved on Windows, with no final line break', () => {
  expect(listCategories('\ufeffלחם\r\nmilk')).toEqual(['bakery', 'dairy_eggs']);
});

test('writes nothing for empty input', () => {
  expect(runClassify('')).toEqual([]);
});
