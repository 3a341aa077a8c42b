import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

function applyChange(firestore, writer, { path, data }) {
  return data === null ? writer.delete(firestore.doc(path)) : writer.set(firestore.doc(path), data);
}

/**
 * Returns the publisher's store for a Firebase project. It uses the emulator when
 * FIRESTORE_EMULATOR_HOST is set, and Application Default Credentials otherwise.
 * A change is `{ path, data }`, and null `data` deletes the document.
 */
export function createFirestoreStore(projectId) {
  const app = initializeApp({ projectId }, `publisher-${crypto.randomUUID()}`);
  const firestore = getFirestore(app);
  // The throttle raises the write rate gradually, as Firestore requires. The emulator does not.
  const bulkWriter = firestore.bulkWriter({ throttling: !process.env.FIRESTORE_EMULATOR_HOST });

  return {
    getDocument: async (path) => (await firestore.doc(path).get()).data() ?? null,

    async getCollection(collection) {
      const { docs } = await firestore.collection(collection).get();
      return new Map(docs.map((document) => [document.id, document.data()]));
    },

    async listDocumentIds(collection) {
      const { docs } = await firestore.collection(collection).select().get();
      return docs.map((document) => document.id);
    },

    async writeChanges(changes) {
      const writes = changes.map((change) => applyChange(firestore, bulkWriter, change));
      await Promise.all([...writes, bulkWriter.flush()]);
    },

    /** Atomically reads the document at `path` and writes `getChanges(document)`. */
    runTransaction: (path, getChanges) =>
      firestore.runTransaction(async (transaction) => {
        const document = (await transaction.get(firestore.doc(path))).data() ?? null;
        getChanges(document).forEach((change) => applyChange(firestore, transaction, change));
      }),

    async close() {
      await bulkWriter.close();
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
