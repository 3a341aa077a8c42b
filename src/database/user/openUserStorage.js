import { openRecordStore } from './openRecordStore.js';
import { LOCATION_SCHEMA, USER_SCHEMA } from './schemas.js';

/** An unreadable location is asked for again, so that it cannot keep the lists from opening. */
async function openLocationStore(sqlite) {
  try {
    return await openRecordStore(sqlite, LOCATION_SCHEMA);
  } catch {
    await sqlite.remove(LOCATION_SCHEMA.file);
    return openRecordStore(sqlite, LOCATION_SCHEMA);
  }
}

/** Opens everything that the shopper has stored. Its operations run one at a time, in order. */
export async function openUserStorage(sqlite) {
  const recordStores = [
    await openRecordStore(sqlite, USER_SCHEMA),
    await openLocationStore(sqlite),
  ];
  let lastOperation = Promise.resolve();

  function enqueue(runOperation) {
    const operation = lastOperation.then(async () => {
      // A failure in one file must not keep the other from being saved or erased.
      const results = await Promise.allSettled(recordStores.map(runOperation));
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
    });
    // The caller handles a failure, and the next operation runs regardless.
    lastOperation = operation.catch(() => {});
    return operation;
  }

  return {
    initialTables: Object.assign({}, ...recordStores.map((store) => store.initialTables)),
    save: (recordsByTable) => enqueue((recordStore) => recordStore.save(recordsByTable)),
    erase: () => enqueue((recordStore) => recordStore.erase()),
    close: () => enqueue((recordStore) => recordStore.close()),
  };
}
