import { open } from '@op-engineering/op-sqlite';

// Relative to op-sqlite's base directory. The Android backup rules and AppDelegate.swift select
// files by these names.
const BACKED_UP_DIRECTORY = 'backed-up';
const DEVICE_ONLY_DIRECTORY = 'device-only';

function openConnection({ name, isBackedUp }) {
  return open({ name, location: isBackedUp ? BACKED_UP_DIRECTORY : DEVICE_ONLY_DIRECTORY });
}

function wrapConnection(connection) {
  // op-sqlite defers a batch but not a query, and its close() interrupts the running statement.
  // This queue keeps all three in call order.
  let lastOperation = Promise.resolve();
  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  return {
    execute: (sql, params = []) =>
      enqueueOperation(async () => (await connection.execute(sql, params)).rows),
    executeBatch: (statements) =>
      enqueueOperation(async () => {
        // op-sqlite runs a batch in one transaction, and rejects an empty one.
        if (statements.length > 0) {
          await connection.executeBatch(statements);
        }
      }),
    close: () => enqueueOperation(() => connection.close()),
  };
}

/** SQLite databases on op-sqlite. Statements run on one native thread per database. */
export const sqlite = {
  async open(options) {
    const connection = openConnection(options);
    // Off by default in op-sqlite's build of SQLite.
    connection.executeSync('PRAGMA foreign_keys = ON');
    // Android 12 and older give SQLite no directory for temporary files.
    connection.executeSync('PRAGMA temp_store = MEMORY');
    return wrapConnection(connection);
  },

  async remove(options) {
    // op-sqlite deletes only through a connection. Opening creates an absent file and does not
    // read an existing one, so a corrupt database is deleted too.
    openConnection(options).delete();
  },
};
