import { useObjectOutput } from 'react-native-vision-camera';

// AVFoundation reports a UPC-A as an EAN-13 with a leading zero. A new array would rebuild the
// camera session.
const CODE_TYPES = ['ean-13', 'ean-8'];

/** Returns the centre of `scannedCode` in view points, or null when the preview cannot convert it. */
function findViewPoint(camera, scannedCode) {
  try {
    const { boundingBox } = camera.convertScannedObjectCoordinatesToViewCoordinates(scannedCode);
    return { x: boundingBox.x + boundingBox.width / 2, y: boundingBox.y + boundingBox.height / 2 };
  } catch {
    // Frames can arrive before the preview layer is attached and after it is removed.
    return null;
  }
}

/** Returns a camera output that calls `onCodes([{ value, point }])`, with points in the view. */
export function useCodeOutput({ cameraRef, onCodes }) {
  return useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned: (scannedCodes) =>
      onCodes(
        scannedCodes.map((code) => ({
          value: code.value,
          point: findViewPoint(cameraRef.current, code),
        })),
      ),
  });
}
