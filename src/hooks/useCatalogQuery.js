import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSnapshot } from '../store/catalogSlice.js';
import { useServices } from './useServices.js';

/**
 * Runs `runQuery(catalog)` against the local catalog, again whenever the function or the snapshot
 * changes, so `runQuery` must be memoized. `data` is undefined at first and then keeps the last
 * result while `isPending`. A failed query is thrown to the recovery screen.
 */
export function useCatalogQuery(runQuery) {
  const { catalog } = useServices();
  const snapshot = useSelector(selectSnapshot);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const settle = (outcome) => isCurrent && setResult({ ...outcome, runQuery, snapshot });
    Promise.resolve(runQuery(catalog)).then(
      (data) => settle({ data }),
      (error) => settle({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [catalog, runQuery, snapshot]);

  if (result.error) {
    throw result.error;
  }
  const isPending = result.runQuery !== runQuery || result.snapshot !== snapshot;
  return { data: result.data, isPending };
}
