import { parseBarcode } from './barcode.js';

/** A code is in view until no frame has shown it for this long. */
const OUT_OF_VIEW_MS = 1200;

export const INITIAL_SCAN_STATE = { candidate: null, accepted: null };

function isInsideBox({ x, y }, box) {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

function getDistanceToCenter({ x, y }, box) {
  return Math.hypot(x - (box.left + box.right) / 2, y - (box.top + box.bottom) / 2);
}

/**
 * Returns the barcode that the shopper aims at, or null. `codes` are one frame's reads, and `box`
 * is the framing box, both in fractions of the view. A code inside the box wins over one outside,
 * and among equals the one nearest to its centre.
 */
export function pickBarcode(codes, box) {
  const validCodes = codes
    .map(({ value, center }) => ({ center, barcode: parseBarcode(value).barcode }))
    .filter((code) => code.barcode !== undefined);
  const framedCodes = validCodes.filter((code) => isInsideBox(code.center, box));
  const [nearestCode] = (framedCodes.length > 0 ? framedCodes : validCodes).sort(
    (first, second) =>
      getDistanceToCenter(first.center, box) - getDistanceToCenter(second.center, box),
  );
  return nearestCode?.barcode ?? null;
}

function getBarcodeInView(sighting, time) {
  return sighting !== null && time - sighting.lastSeenAt < OUT_OF_VIEW_MS ? sighting.barcode : null;
}

/**
 * Advances `state` by one frame that showed `barcode` at `time` (ms), and returns
 * `{ state, isAccepted }`. A catalog hit (`isKnown`) is accepted at once, unless it competes with
 * the accepted code. Any other needs consecutive agreeing frames. An accepted code is not accepted
 * again until it has left the view.
 */
export function advanceScanState(state, { barcode, isKnown, time }) {
  const sighting = { barcode, lastSeenAt: time };
  const acceptedBarcode = getBarcodeInView(state.accepted, time);
  const isRepeat = getBarcodeInView(state.candidate, time) === barcode;
  const isConfirmed = isRepeat || (isKnown && acceptedBarcode === null);

  if (barcode === acceptedBarcode || isConfirmed) {
    return {
      state: { candidate: null, accepted: sighting },
      isAccepted: barcode !== acceptedBarcode,
    };
  }
  return { state: { ...state, candidate: sighting }, isAccepted: false };
}
