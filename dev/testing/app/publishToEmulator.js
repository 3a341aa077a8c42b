// Usage: node publishToEmulator.js PROJECT_ID
// A separate process, so that the Admin SDK runs on plain Node and not with React Native's globals.
import { createFirestoreStore } from '../../../catalog/publish/firestoreStore.js';
import { publishCatalog } from '../../../catalog/publish/publishCatalog.js';
import { createAppCatalog } from './catalog.js';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set.');
}

const store = createFirestoreStore(process.argv[2]);
await publishCatalog({ builtCatalog: createAppCatalog(), store });
await store.close();
