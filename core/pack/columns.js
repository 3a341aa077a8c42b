import { splitIntoBatches } from '../splitIntoBatches.js';

// Transforms that turn text, barcodes and prices into small integers, which deflate well.

const NUMERIC_BARCODE = /^[1-9]\d{0,14}$/;

const ALEF_CODE = 0x5d0;
const HEBREW_LETTER_COUNT = 27;

/** Bounds the argument count of one `String.fromCharCode` call. */
const CODES_PER_CALL = 4096;

/** Exchanges the Hebrew letters with the first control characters, in place. */
function swapHebrewCodes(codes) {
  for (let index = codes.length - 1; index >= 0; index -= 1) {
    const code = codes[index];
    if (code < HEBREW_LETTER_COUNT) {
      codes[index] = code + ALEF_CODE;
    } else if (code >= ALEF_CODE && code < ALEF_CODE + HEBREW_LETTER_COUNT) {
      codes[index] = code - ALEF_CODE;
    }
  }
  return codes;
}

/** Returns UTF-16 code units in which a Hebrew letter takes one varint byte, half of UTF-8's two. */
export function encodeText(text) {
  return swapHebrewCodes(Array.from({ length: text.length }, (_, index) => text.charCodeAt(index)));
}

export function decodeText(codes) {
  return splitIntoBatches(codes, CODES_PER_CALL)
    .map((chunk) => String.fromCharCode.apply(null, swapHebrewCodes(chunk)))
    .join('');
}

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
