// One database holds one snapshot, and only its `snapshot` row changes after it is complete.
// docs/sync.md explains the layout of `offers`.

export const CATALOG_MIGRATIONS = [
  [
    // The row is written last, so a database without it is incomplete.
    `CREATE TABLE snapshot (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      sequence INTEGER NOT NULL,
      version TEXT NOT NULL,
      published_at TEXT,
      last_sync_at TEXT NOT NULL,
      area TEXT NOT NULL
    )`,
    `CREATE TABLE chains (
      chain_index INTEGER PRIMARY KEY,
      record TEXT NOT NULL
    )`,
    `CREATE TABLE branches (
      chain_index INTEGER NOT NULL,
      position INTEGER NOT NULL,
      record TEXT NOT NULL,
      PRIMARY KEY (chain_index, position)
    ) WITHOUT ROWID`,
    // Ids ascend from the most widely stocked product.
    `CREATE TABLE products (
      id INTEGER PRIMARY KEY,
      barcode TEXT NOT NULL UNIQUE,
      name TEXT NOT NULL,
      brand TEXT,
      unit_size TEXT,
      default_category TEXT,
      is_weighted INTEGER NOT NULL
    )`,
    `CREATE VIRTUAL TABLE product_search USING fts5(
      terms, content = '', columnsize = 0, prefix = '1', tokenize = "ascii tokenchars '%.'"
    )`,
    `CREATE TABLE promotion_sets (
      id INTEGER PRIMARY KEY,
      promotions TEXT NOT NULL
    )`,
    // `variants` is a JSON array of the chain's distinct offers: [price, promotion set id, ...].
    // `choices` has a character per branch position: "0" if not stocked, "1" for the first variant.
    `CREATE TABLE offers (
      chain_index INTEGER NOT NULL,
      barcode TEXT NOT NULL,
      choices TEXT NOT NULL,
      variants TEXT NOT NULL,
      PRIMARY KEY (chain_index, barcode)
    ) WITHOUT ROWID`,
  ],
];

/** The character code in `offers.choices` for "not stocked". Variant n has this code plus n. */
export const NOT_STOCKED_CODE = 48;
