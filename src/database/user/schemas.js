import { LOCATION_MIGRATIONS, USER_MIGRATIONS } from './migrations.js';

/** Lists, history and preferences. They move to a new phone with the system's backup. */
export const USER_SCHEMA = {
  file: { name: 'user.db', isBackedUp: true },
  migrations: USER_MIGRATIONS,
  tables: {
    shoppingLists: { keyColumn: 'id', booleanColumns: ['isActive'] },
    listItems: { keyColumn: 'id', booleanColumns: ['isWeighted', 'checked'] },
    itemHistory: { keyColumn: 'itemKey' },
    categoryOverrides: { keyColumn: 'itemKey' },
    productMatches: { keyColumn: 'itemKey' },
    recentScans: { keyColumn: 'barcode' },
    chainFilters: { keyColumn: 'chainId', booleanColumns: ['enabled'] },
    preferences: { keyColumn: 'name', jsonColumns: ['value'] },
  },
};

/** The location has its own file, so that it never reaches a cloud backup. */
export const LOCATION_SCHEMA = {
  file: { name: 'location.db', isBackedUp: false },
  migrations: LOCATION_MIGRATIONS,
  tables: { locationSettings: { keyColumn: 'id' } },
};
