// Runs the scanner's own hook over a stub of its native factory (HybridBarcodeScannerOutput.kt).
import { renderHook } from '@testing-library/react-native';
import { useCodeOutput } from './useCodeOutput.android.js';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      createBarcodeScannerOutput: (options) => ({
        ...options,
        currentResolution: { width: 1280, height: 960 },
      }),
    }),
  },
}));
jest.mock('react-native-vision-camera', () => ({}));

const PORTRAIT_VIEW = { width: 320, height: 640 };

function renderOutput(viewSize = PORTRAIT_VIEW) {
  const onCodes = jest.fn();
  const { result, rerender } = renderHook(() => useCodeOutput({ viewSize, onCodes }));
  return { result, rerender, onCodes };
}

function createBarcode(x, y) {
  const boundingBox = { left: x - 50, right: x + 50, top: y - 20, bottom: y + 20 };
  return { rawValue: '050000463916', boundingBox };
}

// In portrait the upright frame is 960 by 1280. It is scaled by 0.5 and loses 80 points per side.
test.each([
  ['the frame centre', PORTRAIT_VIEW, [480, 640], { x: 160, y: 320 }],
  ['the visible top left corner', PORTRAIT_VIEW, [160, 0], { x: 0, y: 0 }],
  ['a cropped point', PORTRAIT_VIEW, [60, 640], { x: -50, y: 320 }],
  ['a point in a landscape view', { width: 640, height: 320 }, [0, 160], { x: 0, y: 0 }],
])('converts %s to view points', (_, viewSize, framePoint, expectedPoint) => {
  const { result, onCodes } = renderOutput(viewSize);
  result.current.onBarcodeScanned([createBarcode(...framePoint)]);
  expect(onCodes).toHaveBeenCalledWith([{ value: '050000463916', point: expectedPoint }]);
});

test('drops a frame that finishes after the session is unbound', () => {
  const { result, onCodes } = renderOutput();
  result.current.currentResolution = undefined;
  result.current.onBarcodeScanned([createBarcode(480, 640)]);
  expect(onCodes).not.toHaveBeenCalled();
});

test('keeps one native output across renders', () => {
  const { result, rerender } = renderOutput();
  const firstOutput = result.current;
  rerender();
  expect(result.current).toBe(firstOutput);
});
