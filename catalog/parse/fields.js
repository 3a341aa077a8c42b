import { parseAgorot } from '../../core/money.js';
import { memoize } from './memoize.js';

const NUMBER_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED_AMOUNT_PATTERN = /^\d{1,3}(,\d{3})+\.\d+$/;

/** Returns a field's amount in agorot; null when it is absent or not a decimal number. */
export const parseAmount = memoize((text = '') =>
  parseAgorot(GROUPED_AMOUNT_PATTERN.test(text) ? text.replaceAll(',', '') : text),
);

/** Returns a field's number; null when it is absent or not a decimal number. */
export function parseNumber(text = '') {
  return NUMBER_PATTERN.test(text) ? Number(text) : null;
}

export function parseFlag(text) {
  return text !== undefined && text !== '0' && (Number(text) === 1 || /^true$/i.test(text));
}
