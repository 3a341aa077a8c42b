import { MAX_ADDRESS_LENGTH } from '../core/limits.js';

export const INVALID_ADDRESS_MESSAGE = `address must be a string of 1-${MAX_ADDRESS_LENGTH} characters`;

/** True when `address` is acceptable input for `geocodeAddress`. */
export function isValidAddress(address) {
  return typeof address === 'string' && address.length >= 1 && address.length <= MAX_ADDRESS_LENGTH;
}
