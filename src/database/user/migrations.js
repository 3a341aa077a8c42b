// Released migrations never change. A schema change is a new entry at the end of its array.

export const USER_MIGRATIONS = [
  [
    `CREATE TABLE shoppingLists (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      isActive INTEGER NOT NULL
    )`,
    `CREATE TABLE listItems (
      id TEXT PRIMARY KEY NOT NULL,
      listId TEXT NOT NULL,
      barcode TEXT,
      customName TEXT,
      productName TEXT,
      defaultCategory TEXT,
      isWeighted INTEGER NOT NULL,
      quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 99),
      checked INTEGER NOT NULL,
      category TEXT,
      categorySource TEXT NOT NULL CHECK (categorySource IN ('none', 'ai', 'manual')),
      position INTEGER NOT NULL,
      addedAt TEXT NOT NULL
    )`,
    `CREATE TABLE itemHistory (
      itemKey TEXT PRIMARY KEY NOT NULL,
      barcode TEXT,
      name TEXT NOT NULL,
      useCount INTEGER NOT NULL,
      lastUsedAt TEXT NOT NULL
    )`,
    'CREATE TABLE categoryOverrides (itemKey TEXT PRIMARY KEY NOT NULL, category TEXT NOT NULL)',
    'CREATE TABLE productMatches (itemKey TEXT PRIMARY KEY NOT NULL, barcode TEXT)',
    `CREATE TABLE recentScans (
      barcode TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      scannedAt TEXT NOT NULL
    )`,
    'CREATE TABLE chainFilters (chainId TEXT PRIMARY KEY NOT NULL, enabled INTEGER NOT NULL)',
    'CREATE TABLE preferences (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  ],
];

export const LOCATION_MIGRATIONS = [
  [
    `CREATE TABLE locationSettings (
      id TEXT PRIMARY KEY NOT NULL,
      mode TEXT NOT NULL CHECK (mode IN ('device', 'address')),
      addressText TEXT,
      addressTextEn TEXT,
      lat REAL NOT NULL,
      lng REAL NOT NULL,
      radiusKm INTEGER NOT NULL
    )`,
  ],
];
