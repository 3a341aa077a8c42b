import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readCompressedJson, writeCompressedJson } from './compressedJson.js';

// A built catalog is a directory:
//   catalog.json.gz               chains, branches, products and the name of the offers directory
//   offers-XXXXXX/<branch>.json.gz
//   report.json
// catalog.json.gz is replaced last, so an interrupted build leaves the previous catalog readable.

const CATALOG_FILE_NAME = 'catalog.json.gz';
export const REPORT_FILE_NAME = 'report.json';
export const OFFERS_DIRECTORY_PREFIX = 'offers-';
export const STAGING_DIRECTORY_PREFIX = 'staging-';
const BUILD_DIRECTORY_PATTERN = /^(offers|staging)-[A-Za-z0-9]{6}$/;

function getOffersPath(offersDirectory, branchId) {
  return join(offersDirectory, `${branchId}.json.gz`);
}

/** Writes a branch's `{ barcode, price, promotions }` rows, storing shared promotions once. */
export async function writeOffers(offersDirectory, branchId, offers) {
  const promotions = [...new Set(offers.flatMap((offer) => offer.promotions))];
  const indexes = new Map(promotions.map((promotion, index) => [promotion, index]));
  const rows = offers.map((offer) => [
    offer.barcode,
    offer.price,
    ...offer.promotions.map((promotion) => indexes.get(promotion)),
  ]);
  await writeCompressedJson(getOffersPath(offersDirectory, branchId), { promotions, rows });
}

/** Makes `catalog` the current one in `directory` and deletes the directories of earlier builds. */
export async function commitBuiltCatalog(directory, catalog, report) {
  const catalogPath = join(directory, CATALOG_FILE_NAME);
  await writeCompressedJson(`${catalogPath}.tmp`, catalog);
  await rename(`${catalogPath}.tmp`, catalogPath);
  await writeFile(join(directory, REPORT_FILE_NAME), `${JSON.stringify(report, null, 2)}\n`);
  for (const name of await readdir(directory)) {
    if (BUILD_DIRECTORY_PATTERN.test(name) && name !== catalog.offersDirectoryName) {
      await rm(join(directory, name), { recursive: true });
    }
  }
}

/**
 * Opens the output of `build`. Returns `{ asOf, chains, branches, products, failedChainIds,
 * readOffers(branchId) }`; `readOffers` resolves to `[{ barcode, price, promotions }]`.
 */
export async function openBuiltCatalog(directory) {
  const { offersDirectoryName, ...catalog } = await readCompressedJson(
    join(directory, CATALOG_FILE_NAME),
  ).catch((error) => {
    throw new Error(`${directory} holds no built catalog (${error.message})`, { cause: error });
  });
  return {
    ...catalog,
    async readOffers(branchId) {
      const path = getOffersPath(join(directory, offersDirectoryName), branchId);
      const { promotions, rows } = await readCompressedJson(path);
      return rows.map(([barcode, price, ...promotionIndexes]) => ({
        barcode,
        price,
        promotions: promotionIndexes.map((index) => promotions[index]),
      }));
    },
  };
}
