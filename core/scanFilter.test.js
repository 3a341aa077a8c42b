import { advanceScanState, INITIAL_SCAN_STATE, pickBarcode } from './scanFilter.js';

const FRAME_MS = 33;
const BOX = { left: 0.1, right: 0.9, top: 0.4, bottom: 0.6 };

/** Plays `frames`, each a barcode or a pause in milliseconds, and returns the accepted barcodes. */
function playFrames(frames, knownBarcodes = []) {
  const acceptedBarcodes = [];
  let state = INITIAL_SCAN_STATE;
  let time = 0;
  for (const frame of frames) {
    time += typeof frame === 'number' ? frame : FRAME_MS;
    if (typeof frame === 'string') {
      const isKnown = knownBarcodes.includes(frame);
      const result = advanceScanState(state, { barcode: frame, isKnown, time });
      state = result.state;
      acceptedBarcodes.push(...(result.isAccepted ? [frame] : []));
    }
  }
  return acceptedBarcodes;
}

describe('advanceScanState', () => {
  test('a code that stays in view is accepted once', () => {
    expect(playFrames(Array(300).fill('x'), ['x'])).toEqual(['x']);
  });

  test('a catalog hit is accepted on its first frame', () => {
    expect(playFrames(['x'], ['x'])).toEqual(['x']);
  });

  test('a code is accepted again after it has left the view', () => {
    expect(playFrames(['x', 'x', 2000, 'x'], ['x'])).toEqual(['x', 'x']);
  });

  test('a short loss of focus does not repeat a code', () => {
    expect(playFrames(['x', 600, 'x', 600, 'x'], ['x'])).toEqual(['x']);
  });

  test('misreads with valid check digits are dropped, and agreeing frames are accepted', () => {
    const frames = ['720155095309', '1726133098309', '8997035001428', '8997035001428'];
    expect(playFrames(frames)).toEqual(['8997035001428']);
  });

  test('two sightings far apart do not agree', () => {
    expect(playFrames(['x', 2000, 'x'])).toEqual([]);
  });

  test('single frames of a neighbouring product do not replace the accepted one', () => {
    expect(playFrames(['x', 'y', 'x', 'y', 'x'], ['x', 'y'])).toEqual(['x']);
  });

  test('moving to the next product replaces the accepted one', () => {
    expect(playFrames(['x', 'y', 'y', 'y'], ['x', 'y'])).toEqual(['x', 'y']);
  });
});

describe('pickBarcode', () => {
  // The outer code is the nearer to the centre of the box.
  const innerCode = { value: '4006381333931', center: { x: 0.85, y: 0.5 } };
  const outerCode = { value: '0050000463916', center: { x: 0.5, y: 0.35 } };

  test('the code inside the box wins in either order', () => {
    expect(pickBarcode([innerCode, outerCode], BOX)).toBe(innerCode.value);
    expect(pickBarcode([outerCode, innerCode], BOX)).toBe(innerCode.value);
  });

  test('of two codes inside the box, the one nearer to its centre wins', () => {
    const centralCode = { value: '96385074', center: { x: 0.5, y: 0.5 } };
    expect(pickBarcode([innerCode, centralCode], BOX)).toBe(centralCode.value);
  });

  test('a lone code outside the box is read, in canonical form', () => {
    expect(pickBarcode([outerCode], BOX)).toBe('50000463916');
  });

  test('a code with a wrong check digit is ignored', () => {
    expect(pickBarcode([{ ...innerCode, value: '4006381333932' }], BOX)).toBeNull();
  });
});
