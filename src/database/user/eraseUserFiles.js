import { LOCATION_SCHEMA, USER_SCHEMA } from './schemas.js';

/** Deletes the user storage without opening it, for files that can no longer be opened. */
export function eraseUserFiles(sqlite) {
  return Promise.all([USER_SCHEMA, LOCATION_SCHEMA].map(({ file }) => sqlite.remove(file)));
}
