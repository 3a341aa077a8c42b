import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { formatIsoTime, parseIsraelEndTime, parseIsraelTime } from './israelTime.js';

test.each([
  ['2026-10-21T04:07:28.543', '2026-10-21T01:07:28.000Z'],
  ['2026-01-21 04:07:28', '2026-01-21T02:07:28.000Z'],
  ['2026-01-21 04:07', '2026-01-21T02:07:00.000Z'],
  ['2026-01-21', '2026-01-20T22:00:00.000Z'],
  ['2026/07/01 10:42', '2026-07-01T07:42:00.000Z'],
  ['01/07/2026 16:23:32', '2026-07-01T13:23:32.000Z'],
])('reads %s as Israel time', (text, expected) => {
  expect(formatIsoTime(parseIsraelTime(text))).toBe(expected);
});

test.each(['', '2026-02-30', '2026-13-01', '2026-01-01 25:00', 'soon'])('rejects "%s"', (text) => {
  expect(parseIsraelTime(text)).toBeNull();
});

test.each(['00:00:00.000', '23:59'])('an end at %s includes the whole day', (hour) => {
  expect(formatIsoTime(parseIsraelEndTime('2026-01-21', hour))).toBe('2026-01-21T21:59:59.000Z');
});

test('an end time in the date takes precedence over the hour field', () => {
  const time = parseIsraelEndTime('2026-01-21T02:59:00', '23:59');
  expect(formatIsoTime(time)).toBe('2026-01-21T00:59:00.000Z');
});

test('round-trips the wall clock on the days when daylight saving changes', () => {
  const formatWallClock = (time) => new TZDate(time, 'Asia/Jerusalem').toISOString().slice(0, 19);
  const days = fc.constantFrom(Date.UTC(2026, 2, 26), Date.UTC(2026, 9, 24));
  fc.assert(
    fc.property(days, fc.nat(48 * 60), (day, minutes) => {
      const wallClock = formatWallClock(day + minutes * 60_000);
      expect(formatWallClock(parseIsraelTime(wallClock))).toBe(wallClock);
    }),
    { seed: 1, numRuns: 300 },
  );
});
