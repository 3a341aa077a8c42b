import { InvalidArgumentError } from 'commander';
import { statSync } from 'node:fs';
import path from 'node:path';
import { parseIsraelTime } from '../../catalog/parse/israelTime.js';

function parseDirectory(text) {
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const directory = path.resolve(process.env.INIT_CWD ?? '.', text);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InvalidArgumentError(`${directory} is not a directory.`);
  }
  return directory;
}

// The evening, when that day's files are out and its promotions are still running.
const getAsOfTime = (date) => parseIsraelTime(date, '20:00');

function parseAsOf(text) {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || getAsOfTime(text) === null) {
    throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  }
  return text;
}

/** Returns what to add to the system time to reach the `--as-of` date, or 0 without one. */
export function getClockOffsetMs(asOf) {
  return asOf ? getAsOfTime(asOf) - Date.now() : 0;
}

/** Adds `--feeds` and `--as-of` to a commander `program`. */
export function addFeedOptions(program) {
  return program
    .option('--feeds <directory>', 'import these feed files instead of the sample', parseDirectory)
    .option('--as-of <date>', 'the date of the import and of the phone’s clock', parseAsOf);
}
