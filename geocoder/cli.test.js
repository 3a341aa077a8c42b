import { execFileSync } from 'node:child_process';

test('writes one answer for each input line', () => {
  const output = execFileSync(process.execPath, ['geocoder/cli.js'], { input: 'חיפה\r\n\nqwerty' });
  expect(
    String(output)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([{ label: 'חיפה' }, { error: { code: 'invalid-argument' } }, { notFound: true }]);
});
