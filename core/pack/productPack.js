import { createInterner } from '../collections.js';
import { decodeBarcodes, encodeBarcodes, sortBarcodes } from './columns.js';

/** Returns the content of a pack that holds `products`, one array per field. */
export function encodeProductPack(products) {
  const productsByBarcode = new Map(products.map((product) => [product.barcode, product]));
  const barcodes = sortBarcodes([...productsByBarcode.keys()]);
  const getField = (key) => barcodes.map((barcode) => productsByBarcode.get(barcode)[key]);
  const { barcodeGaps, otherBarcodes } = encodeBarcodes(barcodes);
  // Repeated values are stored once, so that the phone has less text to inflate.
  const dictionaries = [];
  const valueIndexes = ['brand', 'unitSize', 'defaultCategory', 'isWeighted'].map((key) => {
    const values = [];
    dictionaries.push(values);
    return getField(key).map(createInterner(values));
  });
  return {
    json: [otherBarcodes, getField('name'), ...dictionaries],
    columns: [barcodeGaps, ...valueIndexes],
  };
}

export function decodeProductPack({ json, columns }) {
  const [otherBarcodes, names, brands, unitSizes, categories, weightedFlags] = json;
  const [barcodeGaps, brandIndexes, unitSizeIndexes, categoryIndexes, flagIndexes] = columns;
  return decodeBarcodes(barcodeGaps, otherBarcodes).map((barcode, index) => ({
    barcode,
    name: names[index],
    brand: brands[brandIndexes[index]],
    unitSize: unitSizes[unitSizeIndexes[index]],
    defaultCategory: categories[categoryIndexes[index]],
    isWeighted: weightedFlags[flagIndexes[index]],
  }));
}
