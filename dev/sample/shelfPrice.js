/** Rounds `agorot` to a price that a shop would print: X.90, or a multiple of 0.10 below 10. */
export function roundToShelfPrice(agorot) {
  if (agorot < 1000) {
    return Math.max(50, Math.round(agorot / 10) * 10);
  }
  return Math.round((agorot + 10) / 100) * 100 - 10;
}
