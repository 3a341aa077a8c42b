// Transforms that turn barcodes and prices into small integers, which deflate well.

const NUMERIC_BARCODE = /^[1-9]\d{0,14}$/;

/** Returns `barcodes` in pack order: numeric ones ascending, then the others. */
export function sortBarcodes(barcodes) {
  const numbers = Float64Array.from(barcodes.filter((barcode) => NUMERIC_BARCODE.test(barcode)));
  const others = barcodes.filter((barcode) => !NUMERIC_BARCODE.test(barcode));
  return [...Array.from(numbers.sort(), String), ...others.sort()];
}

/** Returns the differences between consecutive ascending `values`. */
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

/**
 * Splits prices into two columns. The shekels are zigzag-coded differences, because neighbouring
 * barcodes are similar products. The agorot are nearly always 90.
 */
export function encodePrices(prices) {
  const shekelDeltas = encodeGaps(prices.map((price) => Math.floor(price / 100)));
  return [
    shekelDeltas.map((delta) => (delta < 0 ? -2 * delta - 1 : 2 * delta)),
    prices.map((price) => price % 100),
  ];
}

export function decodePrices(shekelDeltas, agorot) {
  let shekels = 0;
  return shekelDeltas.map((zigzag, index) => {
    shekels += zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2;
    return shekels * 100 + agorot[index];
  });
}
