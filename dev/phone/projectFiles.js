import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { load } from 'cheerio';

/** Returns the absolute form of `path`, which is relative to the project root. */
export const resolveProjectPath = (path) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Returns the text of the project file at `path`. */
export const readText = (path) => readFileSync(resolveProjectPath(path), 'utf8');

/** Returns a Cheerio query function for the XML file at `path`. */
export const readXml = (path) => load(readText(path), { xml: true });

/** Returns the directory name that src/platform/sqlite.js assigns to `constantName`. */
export function readDatabaseDirectory(constantName) {
  return readText('src/platform/sqlite.js').match(`${constantName} = '(.+)'`)[1];
}
