import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array would rebuild the camera session.
const BARCODE_FORMATS = ['ean-13', 'ean-8', 'upc-a'];

/**
 * Returns the centre of `boundingBox` in view points. ML Kit measures it in pixels of the upright
 * frame, while `resolution` is the sensor's, before rotation. The preview scales the frame to
 * cover the view and crops it equally on both sides.
 */
function findViewPoint(boundingBox, resolution, viewSize) {
  const shortSide = Math.min(resolution.width, resolution.height);
  const longSide = Math.max(resolution.width, resolution.height);
  const isPortrait = viewSize.height >= viewSize.width;
  const [frameWidth, frameHeight] = isPortrait ? [shortSide, longSide] : [longSide, shortSide];
  const scale = Math.max(viewSize.width / frameWidth, viewSize.height / frameHeight);
  const { left, right, top, bottom } = boundingBox;
  return {
    x: viewSize.width / 2 + ((left + right - frameWidth) / 2) * scale,
    y: viewSize.height / 2 + ((top + bottom - frameHeight) / 2) * scale,
  };
}

/** Returns a camera output that calls `onCodes([{ value, point }])`, with points in the view. */
export function useCodeOutput({ viewSize, onCodes, onError }) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onError,
    onBarcodeScanned(barcodes) {
      // Undefined for a frame that finishes after the session is unbound.
      const resolution = output.currentResolution;
      if (resolution && viewSize) {
        onCodes(
          barcodes.map(({ rawValue, boundingBox }) => ({
            value: rawValue,
            point: findViewPoint(boundingBox, resolution, viewSize),
          })),
        );
      }
    },
  });
  return output;
}
