import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShelfBackdrop } from './ShelfBackdrop.js';

/** Creates a `CameraView` that receives the frames passed to `emitCodes` while it is active. */
export function createFakeCamera(store, Backdrop = ShelfBackdrop) {
  const frameListeners = new Set();
  const getCameraError = () => store.getState().cameraError;

  function CameraView({ isActive, isTorchOn, onCodes, onError, onTorchAvailable }) {
    const errorCode = useSyncExternalStore(store.subscribe, getCameraError);
    const isRunning = Boolean(isActive) && errorCode === null;
    const isLit = isRunning && Boolean(isTorchOn);

    const handleFrame = useEffectEvent((codes) => onCodes(codes));
    const reportStatus = useEffectEvent((code) =>
      code === null ? onTorchAvailable?.(true) : onError?.({ code }),
    );

    useEffect(() => {
      reportStatus(errorCode);
    }, [errorCode]);

    useEffect(() => {
      if (!isRunning) {
        return undefined;
      }
      const listener = (codes) => handleFrame(codes);
      frameListeners.add(listener);
      store.setState({ isCameraActive: true, isTorchOn: isLit });
      return () => {
        frameListeners.delete(listener);
        store.setState({ isCameraActive: false, isTorchOn: false });
      };
    }, [isRunning, isLit]);

    return (
      <View testID="fake-camera" style={[StyleSheet.absoluteFill, styles.camera]}>
        <Backdrop isActive={isRunning} isTorchOn={isLit} />
      </View>
    );
  }

  return {
    CameraView,
    emitCodes: (codes) => frameListeners.forEach((listener) => listener(codes)),
  };
}

const styles = StyleSheet.create({
  camera: { backgroundColor: '#1F1916', overflow: 'hidden' },
});
