import { join } from 'node:path';
import { createFileWriter } from '../../../dev/testing/feedFixtures.js';
import { DEFAULT_OVERRIDES_PATH, readOverrides } from './overrides.js';

const writeFiles = createFileWriter();

test('the committed overrides file is valid', async () => {
  await expect(readOverrides(DEFAULT_OVERRIDES_PATH)).resolves.toEqual(expect.any(Object));
});

test.each([
  ['{"ramilevy-7": {}}', 'expected a branch id'],
  ['{"rami-levy-7": {"latitude": 32}}', 'latitude'],
  ['{"rami-levy-7": {"lat": 32.08}}', 'lat and lng'],
  ['{"rami-levy-7": {"lat": 34.78, "lng": 32.08}}', 'service area'],
  ['{"rami-levy-7": ', 'JSON'],
])('refuses %s', async (text, message) => {
  const directory = await writeFiles({ 'overrides.json': text });
  await expect(readOverrides(join(directory, 'overrides.json'))).rejects.toThrow(message);
});
