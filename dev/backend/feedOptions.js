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

function parseAsOf(text) {
  const time = parseIsraelTime(text, '12:00');
  if (time === null) {
    throw new InvalidArgumentError('Expected a date such as 2025-08-21.');
  }
  return new Date(time);
}

/** Adds `--feeds` and `--as-of` to a commander `program`. */
export function addFeedOptions(program) {
  return program
    .option('--feeds <directory>', 'import these feed files instead of the sample', parseDirectory)
    .option('--as-of <date>', 'the date of the import and of the phone’s clock', parseAsOf);
}
