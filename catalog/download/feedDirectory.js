import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findSupersededFiles, groupBySeries } from './feedSeries.js';

const PARTIAL_PREFIX = '.partial-';

/** Writes a file that is either whole or absent, even if the process is killed. */
export async function writeFileAtomically(directory, name, content) {
  const partialPath = path.join(directory, PARTIAL_PREFIX + name);
  await mkdir(directory, { recursive: true });
  await writeFile(partialPath, content, { flush: true });
  await rename(partialPath, path.join(directory, name));
}

/** Returns the series of the feed files in `directory`, as `groupBySeries` does. */
export async function readLocalSeries(directory) {
  await mkdir(directory, { recursive: true });
  return groupBySeries((await readdir(directory)).map((name) => ({ name })));
}

/** Deletes superseded feed files and a killed run's partial files. Returns how many it deleted. */
export async function pruneDirectory(directory, now) {
  const supersededFiles = [...(await readLocalSeries(directory)).values()].flatMap((series) =>
    findSupersededFiles(series, now),
  );
  const names = [
    ...supersededFiles.map((file) => file.name),
    ...(await readdir(directory)).filter((name) => name.startsWith(PARTIAL_PREFIX)),
  ];
  await Promise.all(names.map((name) => rm(path.join(directory, name))));
  return names.length;
}
