import { FunctionsError, getFunctions, httpsCallable } from 'firebase/functions';
import { coerceCategory } from '../../core/categories.js';
import { MAX_ITEM_NAME_LENGTH, MAX_SORT_NAME_COUNT } from '../../core/limits.js';
import { FUNCTIONS_REGION } from '../../core/region.js';
import { splitIntoBatches } from '../../core/splitIntoBatches.js';

const CALL_TIMEOUT_MS = 15_000;

/** Calls the Cloud Functions. A failure rejects with a `code` such as `functions/unavailable`. */
export function createFunctionsClient(firebaseApp) {
  const functions = getFunctions(firebaseApp, FUNCTIONS_REGION);

  async function callFunction(name, request) {
    const response = await httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(request);
    return response.data;
  }

  async function sortBatch(names) {
    const answer = await callFunction('sortCategories', { names });
    if (answer?.categories?.length !== names.length) {
      throw new FunctionsError('internal', `Expected ${names.length} categories in the response.`);
    }
    return answer.categories.map(coerceCategory);
  }

  return {
    /** Resolves with a match, or with `{ notFound: true }` and any candidates. */
    geocodeAddress(address) {
      return callFunction('geocodeIsrael', { address });
    },

    /**
     * Resolves with one category for each name, or rejects if any batch fails. Batches run in
     * parallel, so the timeout bounds the whole list.
     */
    async sortCategories(names) {
      // Catalog names have no length limit, and one long name would fail its whole batch.
      const truncatedNames = names.map((name) => name.slice(0, MAX_ITEM_NAME_LENGTH));
      const batches = splitIntoBatches(truncatedNames, MAX_SORT_NAME_COUNT);
      return (await Promise.all(batches.map(sortBatch))).flat();
    },
  };
}
