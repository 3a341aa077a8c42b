import { parseCategory } from '../../../core/categories.js';
import { groupBy } from '../../../core/collections.js';
import { splitIntoBatches } from '../../../core/splitIntoBatches.js';
import { createOfferRows } from './offerRows.js';
import { createSearchTerms } from './searchTerms.js';
import { flushSnapshotFile } from './snapshotFile.js';

// Rows cross to SQLite as one JSON array per statement, which is far faster than binding each.
// `jsonb_each` (SQLite 3.51) parses a row once, where `json_each` parses it again for each column.
const ROWS_PER_STATEMENT = 1000;

/** A flush per statement would be slow, and a single one at the end would be long. */
const STATEMENTS_PER_FLUSH = 40;

function createInsert(table, columns, rows) {
  const values = columns.map((_, index) => `value ->> ${index}`);
  return [
    `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM jsonb_each(?)`,
    [JSON.stringify(rows)],
  ];
}

/**
 * Returns the writer that fills an empty catalog database. Call `writeChains`, then `writePrices`
 * for each chain in order, then `addProducts` and `writeProducts`.
 * `pause()` is awaited between short steps of work.
 */
export function createSnapshotWriter(database, pause) {
  const branchCountsByBarcode = new Map();
  const productsByBarcode = new Map();
  let chainIds = [];
  let nextSetId = 1;
  let statementCount = 0;

  async function insertRows(table, columns, rows) {
    for (const chunk of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
      await pause();
      await database.execute(...createInsert(table, columns, chunk));
      await pause();
      statementCount += 1;
      if (statementCount % STATEMENTS_PER_FLUSH === 0) {
        await flushSnapshotFile(database);
      }
    }
  }

  async function writeChains(chains) {
    chainIds = chains.map((chain) => chain.id);
    await insertRows('chains', ['chain_index', 'record'], [...chains.entries()]);
  }

  /** Writes one chain's `branches`, whose offers are `table.branches` in the same order. */
  async function writePrices({ chainId, branches, table }) {
    const chainIndex = chainIds.indexOf(chainId);
    await insertRows(
      'branches',
      ['chain_index', 'position', 'record'],
      branches.map((branch, position) => [
        chainIndex,
        position,
        { ...branch, productCount: table.branches[position].prices.length },
      ]),
    );

    const { promotionSets, createRow } = await createOfferRows(table, nextSetId, pause);
    const setRows = promotionSets.map((set, index) => [nextSetId + index, set]);
    await insertRows('promotion_sets', ['id', 'promotions'], setRows);
    nextSetId += promotionSets.length;

    const { barcodes } = table;
    for (let start = 0; start < barcodes.length; start += ROWS_PER_STATEMENT) {
      const rows = [];
      barcodes.slice(start, start + ROWS_PER_STATEMENT).forEach((barcode, offset) => {
        const row = createRow(start + offset);
        if (row !== null) {
          rows.push([chainIndex, barcode, row.choices, row.variants]);
          branchCountsByBarcode.set(
            barcode,
            (branchCountsByBarcode.get(barcode) ?? 0) + row.branchCount,
          );
        }
      });
      await insertRows('offers', ['chain_index', 'barcode', 'choices', 'variants'], rows);
    }
  }

  /** Keeps those of `products` that a written branch stocks. A later record replaces an earlier. */
  function addProducts(products) {
    for (const product of products) {
      if (branchCountsByBarcode.has(product.barcode)) {
        productsByBarcode.set(product.barcode, product);
      }
    }
  }

  async function rankBarcodes() {
    const groups = groupBy(productsByBarcode.keys(), (barcode) =>
      branchCountsByBarcode.get(barcode),
    );
    const rankedGroups = [];
    for (const branchCount of [...groups.keys()].sort((first, second) => second - first)) {
      await pause();
      rankedGroups.push(groups.get(branchCount).sort());
    }
    return [].concat(...rankedGroups);
  }

  /** Writes the added products and their search index, calling `onProgress(fraction)`. */
  async function writeProducts(onProgress) {
    const chunks = splitIntoBatches(await rankBarcodes(), ROWS_PER_STATEMENT);
    for (const [chunkIndex, barcodes] of chunks.entries()) {
      const firstId = chunkIndex * ROWS_PER_STATEMENT + 1;
      const products = barcodes.map((barcode) => productsByBarcode.get(barcode));
      await insertRows(
        'products',
        ['id', 'barcode', 'name', 'brand', 'unit_size', 'default_category', 'is_weighted'],
        products.map((product, index) => [
          firstId + index,
          product.barcode,
          product.name,
          product.brand,
          product.unitSize,
          parseCategory(product.defaultCategory),
          product.isWeighted,
        ]),
      );
      await insertRows(
        'product_search',
        ['rowid', 'terms'],
        products.map((product, index) => [firstId + index, createSearchTerms(product)]),
      );
      onProgress((chunkIndex + 1) / chunks.length);
    }
  }

  return { writeChains, writePrices, addProducts, writeProducts };
}
