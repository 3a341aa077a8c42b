import { toProduct } from '../../core/pack/documents.js';
import { writeManifest } from '../../core/pack/manifest.js';
import { packChain } from './packChain.js';
import { packProducts } from './packProducts.js';
import { countPrices, selectChain } from './selectChain.js';

function listProductPackIndexes(itemIndexes, packIndexesByItem) {
  const packIndexes = new Set(itemIndexes.map((itemIndex) => packIndexesByItem[itemIndex]));
  return [...packIndexes].sort((first, second) => first - second);
}

/**
 * Encodes the next version of the catalog with `addPack`, one chain at a time.
 * Resolves to `{ manifestId, chainSummaries }`.
 */
export async function packCatalog({ addPack, onProgress, ...sources }) {
  const { builtCatalog, previous } = sources;
  const builtProducts = new Map(builtCatalog.products.map((product) => [product.barcode, product]));
  const previousProducts = await previous?.readProducts();
  const chainIds = new Set(
    [...builtCatalog.chains, ...(previous?.manifest.chains ?? [])].map((chain) => chain.id),
  );
  const stocksByBarcode = new Map();
  const chainSummaries = [];
  const packedChains = [];

  function addStock(barcode, chainId) {
    if (!stocksByBarcode.has(barcode)) {
      const product = builtProducts.get(barcode) ?? previousProducts?.get(barcode)?.product;
      if (!product) {
        throw new Error(`Chain ${chainId} has a price for barcode ${barcode}, but no product.`);
      }
      stocksByBarcode.set(barcode, { product: toProduct(product), chainIds: [] });
    }
    stocksByBarcode.get(barcode).chainIds.push(chainId);
  }

  for (const chainId of [...chainIds].sort()) {
    const selection = await selectChain(chainId, sources);
    const { status, branches, table } = selection;
    chainSummaries.push({
      chainId,
      status,
      branchCount: branches.length,
      priceCount: countPrices(branches),
    });
    if (branches.length > 0) {
      table.barcodes.forEach((barcode) => addStock(barcode, chainId));
      packedChains.push({
        ...(await packChain(selection, previous, addPack)),
        barcodes: table.barcodes,
        assortments: table.branches.map((columns) => columns.itemIndexes),
      });
    }
    onProgress({
      step: 'chains',
      completedCount: chainSummaries.length,
      totalCount: chainIds.size,
    });
  }

  const { productPackIds, packIndexesByBarcode } = await packProducts(
    stocksByBarcode,
    previous,
    addPack,
  );
  const chains = packedChains.map((packedChain) => packedChain.chain);
  const branches = packedChains.flatMap((packedChain) => {
    const packIndexes = packedChain.barcodes.map((barcode) => packIndexesByBarcode.get(barcode));
    return packedChain.branches.map((branch, index) => ({
      ...branch,
      productPackIndexes: listProductPackIndexes(packedChain.assortments[index], packIndexes),
    }));
  });
  return {
    manifestId: writeManifest({ chains, branches, productPackIds }, addPack),
    chainSummaries,
  };
}
