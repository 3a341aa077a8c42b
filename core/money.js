import Decimal from 'decimal.js';

// Amounts are integer agorot in memory and in SQLite, and decimal strings of shekels in Firestore.
// Every amount that is shown or stored is computed by this module.

const AGOROT_PER_SHEKEL = 100;
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

function roundToAgorot(amount) {
  // Adding 0 converts negative zero to zero.
  return amount.toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber() + 0;
}

/** Converts a decimal string of shekels to agorot, rounding half up. Null if it is not one. */
export function parseAgorot(shekels) {
  if (!DECIMAL_PATTERN.test(shekels)) {
    return null;
  }
  return roundToAgorot(new Decimal(shekels).times(AGOROT_PER_SHEKEL));
}

/** Converts agorot to a decimal string of shekels with two places. */
export function formatShekels(agorot) {
  return new Decimal(agorot).dividedBy(AGOROT_PER_SHEKEL).toFixed(2);
}

export function sumAgorot(amounts) {
  return amounts.length <= 1 ? (amounts[0] ?? 0) : Decimal.sum(...amounts).toNumber();
}

export function negateAgorot(agorot) {
  return 0 - agorot;
}

export function subtractAgorot(minuend, subtrahend) {
  return new Decimal(minuend).minus(subtrahend).toNumber();
}

/** Returns `agorot * numerator / denominator`, rounded half up to whole agorot. */
export function scaleAgorot(agorot, numerator, denominator = 1) {
  // Most calls price one unit, and a search makes thousands of them.
  if (numerator === denominator) {
    return agorot;
  }
  const product = new Decimal(agorot).times(numerator);
  return roundToAgorot(denominator === 1 ? product : product.dividedBy(denominator));
}
