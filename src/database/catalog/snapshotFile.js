import { groupBy } from '../../../core/collections.js';
import { migrateDatabase } from '../migrate.js';
import { CATALOG_MIGRATIONS } from './schema.js';

/**
 * Resolves to the open snapshot `{ database, sequence, snapshot, branchIdsByChain }`, or to null
 * when `database` holds no complete snapshot. `branchIdsByChain` maps a chain's index to its
 * branch ids by position.
 */
export async function readSnapshotFile(database) {
  const tables = await database.execute("SELECT 1 FROM sqlite_master WHERE name = 'snapshot'");
  if (tables.length === 0) {
    return null;
  }
  await migrateDatabase(database, CATALOG_MIGRATIONS);
  const [row] = await database.execute('SELECT * FROM snapshot');
  if (row === undefined) {
    return null;
  }
  const chainRows = await database.execute('SELECT * FROM chains ORDER BY chain_index');
  const branchRows = await database.execute(
    'SELECT * FROM branches ORDER BY chain_index, position',
  );
  const chains = chainRows.map(({ record }) => JSON.parse(record));
  const branches = branchRows.map(({ record }) => JSON.parse(record));
  return {
    database,
    sequence: row.sequence,
    snapshot: {
      version: row.version,
      publishedAt: row.published_at,
      lastSyncAt: row.last_sync_at,
      area: JSON.parse(row.area),
      chains,
      branches,
    },
    branchIdsByChain: new Map(
      [...groupBy(branches, (branch) => branch.chainId)].map(([chainId, chainBranches]) => [
        chains.findIndex((chain) => chain.id === chainId),
        chainBranches.map((branch) => branch.id),
      ]),
    ),
  };
}

/** Creates the schema in an empty database, whose commits are then not flushed to disk. */
export async function beginSnapshotFile(database) {
  await database.execute('PRAGMA synchronous = OFF');
  await migrateDatabase(database, CATALOG_MIGRATIONS);
}

async function executeDurably(database, sql, params) {
  await database.execute('PRAGMA synchronous = FULL');
  await database.execute(sql, params);
  await database.execute('PRAGMA synchronous = OFF');
}

/** Flushes every earlier write, with a commit that changes no value. */
export function flushSnapshotFile(database) {
  return executeDurably(database, `PRAGMA user_version = ${CATALOG_MIGRATIONS.length}`);
}

/** Writes the `snapshot` row durably, which makes the database complete. */
export async function writeSnapshotRow(
  database,
  sequence,
  { version, publishedAt, lastSyncAt, area },
) {
  // The row must not reach the disk before the data does.
  await flushSnapshotFile(database);
  await executeDurably(database, 'INSERT OR REPLACE INTO snapshot VALUES (1, ?, ?, ?, ?, ?)', [
    sequence,
    version,
    publishedAt,
    lastSyncAt,
    JSON.stringify(area),
  ]);
}
