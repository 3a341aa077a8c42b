import { createNodeSqlite } from '../../../dev/fakes/createNodeSqlite.js';
import { createTestDirectory } from '../../../dev/testing/catalogHarness.js';
import { migrateDatabase } from '../migrate.js';
import { CATALOG_MIGRATIONS } from './schema.js';

test('the schema has the released columns', async () => {
  const database = await createNodeSqlite(createTestDirectory()).open({ name: 'catalog.db' });
  await migrateDatabase(database, CATALOG_MIGRATIONS);

  const rows = await database.execute(
    `SELECT tables.name, group_concat(columns.name, ' ') AS columns
     FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type != 'shadow' AND tables.name NOT LIKE 'sqlite%'
     GROUP BY tables.name`,
  );
  await database.close();

  expect(Object.fromEntries(rows.map((row) => [row.name, row.columns]))).toEqual({
    branches: 'chain_index position record',
    chains: 'chain_index record',
    offers: 'chain_index barcode choices variants',
    product_search: 'terms',
    products: 'id barcode name brand unit_size default_category is_weighted',
    promotion_sets: 'id promotions',
    snapshot: 'id sequence version published_at last_sync_at area',
  });
});
