import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { matchesQuery } from '../../core/text.js';
import { selectBranchesInRange } from '../store/branchSelectors.js';

function getSearchText({ chain, name, address, city }) {
  return [chain.name, chain.nameEn, name, address, city].join(' ');
}

/** Returns the branches in range whose chain, name or address matches `query`, nearest first. */
export function useBranchSearch(query) {
  const branches = useSelector(selectBranchesInRange);
  return useMemo(
    () =>
      query === ''
        ? branches
        : branches.filter((branch) => matchesQuery(getSearchText(branch), query)),
    [branches, query],
  );
}
