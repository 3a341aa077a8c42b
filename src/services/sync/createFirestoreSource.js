import {
  collection,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { SyncError } from '../../../core/pack/syncError.js';

/** The largest limit that the security rules accept. */
const MAX_LIMIT = 5000;
const PRICES_PER_PAGE = 2000;

const REFUSAL_CODES = [
  'permission-denied',
  'unauthenticated',
  'resource-exhausted',
  'failed-precondition',
  'not-found',
];

async function send(request) {
  try {
    return await request();
  } catch (error) {
    const code = REFUSAL_CODES.includes(error.code) ? 'refused' : 'network';
    throw new SyncError(code, error.message, error);
  }
}

/** Returns the catalog's reads on Firestore. Each rejects with the code `refused` or `network`. */
export function createFirestoreSource(firebaseApp) {
  const firestore = getFirestore(firebaseApp);

  const readDocument = (path) =>
    send(async () => (await getDoc(doc(firestore, path))).data() ?? null);

  const runQuery = (name, ...constraints) =>
    send(async () => (await getDocs(query(collection(firestore, name), ...constraints))).docs);

  const toRecords = (documents) =>
    documents.map((document) => ({ id: document.id, ...document.data() }));

  return {
    getMeta: () => readDocument('meta/snapshot'),

    getPack: async (packId) => (await readDocument(`packs/${packId}`))?.data ?? null,

    getChains: async () => toRecords(await runQuery('chains', limit(MAX_LIMIT))),

    getBranches: async ({ south, west, north, east }) =>
      toRecords(
        await runQuery(
          'branches',
          where('lat', '>=', south),
          where('lat', '<=', north),
          where('lng', '>=', west),
          where('lng', '<=', east),
          limit(MAX_LIMIT),
        ),
      ),

    /** Resolves to a page `{ documents, cursor }`. `cursor` is null first and on the last page. */
    async getPrices(branchIds, cursor) {
      const documents = await runQuery(
        'prices',
        where('branchId', 'in', branchIds),
        ...(cursor === null ? [] : [startAfter(cursor)]),
        limit(PRICES_PER_PAGE),
      );
      return {
        documents: documents.map((document) => document.data()),
        cursor: documents[PRICES_PER_PAGE - 1] ?? null,
      };
    },

    getProducts: async (barcodes) =>
      toRecords(await runQuery('products', where('barcode', 'in', barcodes), limit(MAX_LIMIT))),
  };
}
