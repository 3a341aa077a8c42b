import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY_MS, HOUR_MS, ISRAEL_TIME_ZONE, MINUTE_MS } from '../../core/time.js';
import { memoize } from './memoize.js';

const YEAR_FIRST_PATTERN = /^(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[T ]+(.*))?$/;
const DAY_FIRST_PATTERN = /^(\d\d?)\/(\d\d?)\/(\d{4})(?: +(.*))?$/;
const TIME_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?$/;

/** Israel's UTC offset in the afternoon of a day, counted from the epoch. */
const getAfternoonOffset = memoize(
  (dayIndex) => tzOffset(ISRAEL_TIME_ZONE, new Date((dayIndex + 0.5) * DAY_MS)) * MINUTE_MS,
);

/** Converts a wall-clock reading, given as if it were UTC, to epoch milliseconds. */
function convertWallClock(wallClock) {
  // The offset changes at 02:00, so the first two hours of a day have the previous day's offset.
  return wallClock - getAfternoonOffset(Math.floor((wallClock - 2 * HOUR_MS) / DAY_MS));
}

function matchDate(text) {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  const match = yearFirst ?? DAY_FIRST_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const month = Number(match[2]);
  const day = Number(match[yearFirst ? 3 : 1]);
  const midnight = Date.UTC(Number(match[yearFirst ? 1 : 3]), month - 1, day);
  const isValid = month >= 1 && month <= 12 && new Date(midnight).getUTCDate() === day;
  return isValid ? { midnight, timeText: match[4] } : null;
}

/** Returns the milliseconds since midnight of `hh:mm[:ss[.fff]]`, or null. */
function parseTimeOfDay(text) {
  const match = TIME_PATTERN.exec(text);
  return match && match[1] * HOUR_MS + match[2] * MINUTE_MS + (match[3] ?? 0) * 1000;
}

/**
 * Returns the epoch milliseconds of a feed date in Israel time, or null when it is invalid.
 * `hourText` gives the time of day when `dateText` has none.
 */
export function parseIsraelTime(dateText, hourText = '00:00') {
  const date = matchDate(dateText);
  const timeOfDay = date && parseTimeOfDay(date.timeText ?? hourText);
  return timeOfDay === null ? null : convertWallClock(date.midnight + timeOfDay);
}

/** Like `parseIsraelTime` for the end of a period: 00:00 and 23:59 include that whole day. */
export function parseIsraelEndTime(dateText, hourText = '00:00') {
  const date = matchDate(dateText);
  const timeOfDay = date && parseTimeOfDay(date.timeText ?? hourText);
  if (timeOfDay === null) {
    return null;
  }
  const isWholeDay = timeOfDay === 0 || timeOfDay >= DAY_MS - MINUTE_MS;
  return convertWallClock(date.midnight + (isWholeDay ? DAY_MS - 1000 : timeOfDay));
}

export function formatIsoTime(time) {
  return time === null ? null : new Date(time).toISOString();
}

/** Returns the `YYYY-MM-DD` day in Israel of an ISO time. */
export function formatIsraelDate(isoTime) {
  return new TZDate(isoTime, ISRAEL_TIME_ZONE).toISOString().slice(0, 10);
}
