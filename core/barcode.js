import { cleanText } from './text.js';

// A product's `barcode` field has one of three forms:
//   7290000176420      a GTIN without leading zeros, shared by all chains
//   produce:tomato     loose produce, shared by all chains
//   rami-levy:1501     an internal code, valid in one chain only

const SCANNABLE_LENGTHS = [8, 12, 13];
/** The numeric keypad of a phone set to Arabic types these. */
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PRODUCE_NAMESPACE = 'produce';

/** Returns the canonical form of a digit string. Chains and cameras differ in leading zeros. */
export function normalizeBarcode(digits) {
  return digits.replace(/^0+(?=\d)/, '');
}

/** Returns the GS1 check digit that follows `payload`. Leading zeros do not affect it. */
export function computeCheckDigit(payload) {
  let weightedSum = 0;
  for (let offset = 0; offset < payload.length; offset += 1) {
    const weight = offset % 2 === 0 ? 3 : 1;
    weightedSum += Number(payload[payload.length - 1 - offset]) * weight;
  }
  return String((10 - (weightedSum % 10)) % 10);
}

export function hasValidCheckDigit(digits) {
  return computeCheckDigit(digits.slice(0, -1)) === digits.slice(-1);
}

/**
 * Parses an EAN-13, EAN-8 or UPC-A code from the camera or the keyboard.
 * Returns `{ barcode }`, or `{ error }` with `characters`, `length` or `checkDigit`.
 */
export function parseBarcode(input) {
  const digits = cleanText(input)
    .replace(/[\s\u05be\u2010-\u2015-]/g, '')
    .replace(/[\u0660-\u0669]/g, (digit) => ARABIC_DIGITS.indexOf(digit));
  if (/\D/.test(digits)) {
    return { error: 'characters' };
  }
  if (!SCANNABLE_LENGTHS.includes(digits.length)) {
    return { error: 'length', digitCount: digits.length };
  }
  if (!hasValidCheckDigit(digits)) {
    return { error: 'checkDigit' };
  }
  return { barcode: normalizeBarcode(digits) };
}

/** True for GS1 prefixes 20-29, which stores print on weight labels. */
export function isInStoreBarcode(barcode) {
  return /^2\d{12}$/.test(barcode);
}

/** Percent-encodes `itemCode`, because a barcode is a Firestore document id and cannot hold `/`. */
export function createInternalBarcode(chainId, itemCode) {
  return `${chainId}:${encodeURIComponent(normalizeBarcode(itemCode))}`;
}

export function createProduceBarcode(produceId) {
  return `${PRODUCE_NAMESPACE}:${produceId}`;
}

export function isProduceBarcode(barcode) {
  return barcode.startsWith(`${PRODUCE_NAMESPACE}:`);
}

export function isGtin(barcode) {
  return /^\d+$/.test(barcode);
}

/** Restores the leading zeros that are printed on the package. */
export function formatBarcode(barcode) {
  const printedLength = SCANNABLE_LENGTHS.find((length) => length >= barcode.length);
  return barcode.padStart(printedLength ?? 0, '0');
}
