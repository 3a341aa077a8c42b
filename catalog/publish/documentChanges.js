import { isDeepStrictEqual } from 'node:util';
import geohash from 'ngeohash';
import { createPriceDocument, toBranch, toChain } from '../../core/pack/documents.js';

// A change is `{ path, data }`, and null `data` deletes the document.

/**
 * Returns the changes that turn any mixture of `baselines` into `target`. Each is a Map of
 * document id to record. There are several baselines after a publish that did not finish.
 */
function diffRecords(collection, target, baselines, createDocument = (record) => record) {
  const ids = new Set([target, ...baselines].flatMap((records) => [...records.keys()]));
  return [...ids]
    .filter((id) =>
      baselines.some((records) => !isDeepStrictEqual(records.get(id), target.get(id))),
    )
    .map((id) => ({
      path: `${collection}/${id}`,
      data: target.has(id) ? createDocument(target.get(id)) : null,
    }));
}

/** Compares `chains` and `branches` with the stored documents, since they are few. */
export async function diffDirectory(store, manifest) {
  const chains = manifest.chains.map(toChain);
  const branches = manifest.branches.map((branch) => ({
    ...toBranch(branch),
    geohash: geohash.encode(branch.lat, branch.lng),
  }));
  const diffCollection = async (collection, records) =>
    diffRecords(collection, new Map(records.map((record) => [record.id, record])), [
      await store.getCollection(collection),
    ]);
  return [
    ...(await diffCollection('chains', chains)),
    ...(await diffCollection('branches', branches)),
  ];
}

// `products` and `prices` are compared with the packs of the versions that they were written from,
// because reading them back would cost millions of reads. A null version is the empty database.

export async function diffProducts(target, baselines) {
  async function readProducts(version) {
    const entries = (await version?.readProducts()) ?? [];
    return new Map([...entries].map(([barcode, { product }]) => [barcode, product]));
  }
  return diffRecords(
    'products',
    await readProducts(target),
    await Promise.all(baselines.map(readProducts)),
  );
}

export async function diffPrices(branch, target, baselines, now) {
  const offersKey = target.getOffersKey(branch.id);
  if (baselines.every((baseline) => baseline?.getOffersKey(branch.id) === offersKey)) {
    return [];
  }
  async function readOffers(version) {
    const offers = (await version?.readOffers(branch.id)) ?? [];
    return new Map(offers.map((offer) => [`${branch.id}_${offer.barcode}`, offer]));
  }
  return diffRecords(
    'prices',
    await readOffers(target),
    await Promise.all(baselines.map(readOffers)),
    (offer) => createPriceDocument(branch, offer, now),
  );
}
