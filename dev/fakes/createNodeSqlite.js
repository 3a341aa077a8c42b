import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';

const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

function wrapConnection(connection) {
  function runStatement(sql, params = []) {
    const statement = connection.prepare(sql);
    if (statement.reader) {
      return statement.all(params);
    }
    statement.run(params);
    return [];
  }

  const runTransaction = connection.transaction((statements) => {
    for (const [sql, params] of statements) {
      runStatement(sql, params);
    }
  });

  return {
    execute: async (sql, params) => runStatement(sql, params),
    executeBatch: async (statements) => runTransaction(statements),
    close: async () => void connection.close(),
  };
}

/** Returns the app's `sqlite` adapter on better-sqlite3, with its files in `directory`. */
export function createNodeSqlite(directory = mkdtempSync(join(tmpdir(), 'salsala-sqlite-'))) {
  return {
    directory,
    open: async ({ name }) => wrapConnection(new BetterSqlite(join(directory, name))),
    async remove({ name }) {
      await Promise.all(
        FILE_SUFFIXES.map((suffix) => rm(join(directory, name + suffix), { force: true })),
      );
    },
  };
}
