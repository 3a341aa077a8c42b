/**
 * Applies the migrations that `database` has not run yet, each in one transaction.
 * `migrations[n]` is the array of SQL statements that takes the schema from version n to n + 1.
 * Rejects when the database was written by a newer version of the app.
 */
export async function migrateDatabase(database, migrations) {
  const [{ user_version: currentVersion }] = await database.execute('PRAGMA user_version');
  if (currentVersion > migrations.length) {
    throw new Error(
      `Schema version ${currentVersion} is newer than the supported version ${migrations.length}.`,
    );
  }
  for (let version = currentVersion; version < migrations.length; version += 1) {
    const statements = [...migrations[version], `PRAGMA user_version = ${version + 1}`];
    await database.executeBatch(statements.map((sql) => [sql, []]));
  }
}
