// Transforms that turn barcodes and prices into small integers, which deflate well.

const NUMERIC_BARCODE = /^[1-9]\d{0,14}$/;

/** Returns `barcodes` in pack order: numeric ones ascending, then the others. */
export function sortBarcodes(barcodes) {
  const numbers = Float64Array.from(barcodes.filter((barcode) => NUMERIC_BARCODE.test(barcode)));
  const others = barcodes.filter((barcode) => !NUMERIC_BARCODE.test(barcode));
  return [...Array.from(numbers.sort(), String), ...others.sort()];
}

/** Returns the differences between consecutive `values`. */
export function encodeGaps(values) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

/** Encodes barcodes that are in pack order. */
export function encodeBarcodes(barcodes) {
  const numbers = barcodes.filter((barcode) => NUMERIC_BARCODE.test(barcode)).map(Number);
  return { barcodeGaps: encodeGaps(numbers), otherBarcodes: barcodes.slice(numbers.length) };
}

export function decodeBarcodes(barcodeGaps, otherBarcodes) {
  let number = 0;
  return barcodeGaps.map((gap) => String((number += gap))).concat(otherBarcodes);
}

// Zigzag coding maps 0, -1, 1, -2 to 0, 1, 2, 3.
const encodeZigzag = (value) => (value < 0 ? -2 * value - 1 : 2 * value);
const decodeZigzag = (code) => (code % 2 === 0 ? code / 2 : -(code + 1) / 2);

/**
 * Splits prices into two columns. The shekels are differences, because neighbouring barcodes are
 * similar products. The agorot are nearly always 90.
 */
export function encodePrices(prices) {
  return [
    encodeGaps(prices.map((price) => Math.floor(price / 100))).map(encodeZigzag),
    prices.map((price) => price % 100),
  ];
}

export function decodePrices(shekelDeltas, agorot) {
  let shekels = 0;
  return shekelDeltas.map((code, index) => (shekels += decodeZigzag(code)) * 100 + agorot[index]);
}

/** Codes each index by its difference from the last non-zero index. Zero, for "none", stays zero. */
export function encodeOptionalIndexes(indexes) {
  let lastIndex = 0;
  return indexes.map((index) => {
    if (index === 0) {
      return 0;
    }
    const code = encodeZigzag(index - lastIndex) + 1;
    lastIndex = index;
    return code;
  });
}

export function decodeOptionalIndexes(codes) {
  let lastIndex = 0;
  return codes.map((code) => (code === 0 ? 0 : (lastIndex += decodeZigzag(code - 1))));
}
