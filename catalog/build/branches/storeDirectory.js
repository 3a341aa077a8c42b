import { findNearestLocality } from '../../../core/localities/index.js';
import { groupBy } from '../../../core/collections.js';
import { CHAINS } from '../../chains.js';
import { cleanAddress, cleanBranchName, isPhysicalStore } from './storeText.js';

/** Returns the chain that a store belongs to: the feed's own, or one published inside it. */
function findStoreChain(feedChainId, { subChainNumber, subChainName = '' }) {
  const subChain = CHAINS.find(
    ({ name, parentFeed }) =>
      parentFeed?.chainId === feedChainId &&
      parentFeed.subChainNumber === subChainNumber &&
      // Subchain numbers are reused: in old files, Be's belongs to a supermarket format.
      (subChainName.toLowerCase().includes(name.toLowerCase()) || !/[א-ת]/.test(subChainName)),
  );
  return subChain ?? CHAINS.find(({ id }) => id === feedChainId);
}

/** Indexes the staged Stores files, and geocodes their stores with `geocoder` and `overrides`. */
export function createStoreDirectory({ storeFiles, overrides, geocoder }) {
  const listingsByStore = groupBy(
    storeFiles.flatMap(({ chainId, time, stores }) =>
      stores.map((store) => ({ ...store, chainId, time })),
    ),
    ({ chainId, storeNumber }) => `${chainId}-${storeNumber}`,
  );

  function geocodeListing(listing, override, chain) {
    const name = override.name ?? cleanBranchName(listing, chain);
    const address = override.address ?? cleanAddress(listing.address);
    const { lat, lng } = override;
    const location =
      lat === undefined
        ? geocoder.geocodeBranch({ ...listing, ...override })
        : {
            lat,
            lng,
            precision: 'house',
            city: override.city ?? findNearestLocality({ lat, lng }).name,
          };
    return (
      location && {
        name: name || address || location.city,
        address,
        city: location.city,
        lat: location.lat,
        lng: location.lng,
        locationPrecision: location.precision,
      }
    );
  }

  return {
    /** Returns the first of `storeNumbers` that a Stores file lists, or else the first. */
    resolveStoreNumber(chainId, storeNumbers) {
      return (
        storeNumbers.find((number) => listingsByStore.has(`${chainId}-${number}`)) ??
        storeNumbers[0]
      );
    },

    /**
     * Returns `{ id, chainId }` with the branch's name, address and location, or with the `reason`
     * that it has none. The listing nearest to `time` is used, since stores move.
     */
    geocodeStore({ chainId: feedChainId, storeNumber, subChainNumber, time }) {
      const [listing] = (listingsByStore.get(`${feedChainId}-${storeNumber}`) ?? []).toSorted(
        (first, second) => Math.abs(first.time - time) - Math.abs(second.time - time),
      );
      const chain = findStoreChain(feedChainId, listing ?? { subChainNumber });
      const identity = { id: `${chain.id}-${storeNumber}`, chainId: chain.id };
      const override = overrides[identity.id];
      if (override?.isExcluded) {
        return { ...identity, reason: 'excluded' };
      }
      if (listing === undefined && override === undefined) {
        return { ...identity, reason: 'unlisted' };
      }
      const store = listing ?? { storeNumber, name: '', address: '', city: '' };
      if (!isPhysicalStore(store) && override?.isExcluded !== false) {
        return { ...identity, reason: 'online' };
      }
      const location = geocodeListing(store, override ?? {}, chain);
      const listingText = [store.name, store.address, store.city].join(' | ');
      return { ...identity, ...(location ?? { reason: 'notGeocoded', listingText }) };
    },
  };
}
