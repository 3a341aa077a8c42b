import { MAX_ADDRESS_LENGTH } from '../core/limits.js';
import { callFunction, waitForLog } from '../dev/emulators/testHelpers.js';

const callGeocode = (data) => callFunction({ name: 'geocodeIsrael', data });

test('answers an address with its position, label and precision', async () => {
  const { result } = await callGeocode({ address: 'דיזנגוף 50, תל אביב' });
  expect(result).toMatchObject({
    lat: expect.closeTo(32.075, 2),
    lng: expect.closeTo(34.775, 2),
    label: expect.stringContaining('דיזנגוף'),
    precision: 'house',
  });
});

test('offers candidates for a street that several cities have', async () => {
  const { result } = await callGeocode({ address: 'רחוב הרצל 10' });
  expect(result.notFound).toBe(true);
  expect(result.candidates.length).toBeGreaterThan(1);
});

test.each([
  ['a foreign address', '10 Downing Street, London'],
  ['a blank address', '   '],
  ['gibberish of the maximum length', 'x'.repeat(MAX_ADDRESS_LENGTH)],
])('answers notFound for %s', async (_, address) => {
  expect(await callGeocode({ address })).toEqual({ result: { notFound: true } });
});

test.each([
  ['null', null],
  ['no address', {}],
  ['a number', { address: 40 }],
  ['an array', { address: ['חיפה'] }],
  ['an empty address', { address: '' }],
  ['an address that is too long', { address: 'א'.repeat(MAX_ADDRESS_LENGTH + 1) }],
])('rejects %s', async (_, data) => {
  const { error } = await callGeocode(data);
  expect(error.status).toBe('INVALID_ARGUMENT');
});

test.each([
  ['matched', 'סוקולוב 12 חולון'],
  ['unmatched', 'סוקולוב 12 Paris France'],
  ['rejected', 'סוקולוב '.repeat(MAX_ADDRESS_LENGTH)],
])('does not log an address that is %s', async (_, address) => {
  await callGeocode({ address });
  expect(await waitForLog('geocodeIsrael')).not.toContain('סוקולוב');
});
