import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { useBackCamera } from './useBackCamera.js';
// eslint-disable-next-line import/no-unresolved -- Metro appends .ios.js or .android.js.
import { useCodeOutput } from './useCodeOutput';

const isFraction = (number) => number >= 0 && number <= 1;

/** Converts view points to fractions, and drops codes that are unread or cropped from the view. */
function selectVisibleCodes(codes, { width, height }) {
  return codes
    .filter(({ value, point }) => value && point)
    .map(({ value, point }) => ({ value, center: { x: point.x / width, y: point.y / height } }))
    .filter(({ center }) => isFraction(center.x) && isFraction(center.y));
}

/** The back camera, filling its parent. Calls `onCodes` for each frame with a visible barcode. */
export function CameraView({ isActive, isTorchOn, onTorchAvailable, onError, onCodes }) {
  const cameraRef = useRef(null);
  const [viewSize, setViewSize] = useState(null);
  const [isRunning, setIsRunning] = useState(false);
  const backCamera = useBackCamera(onError);
  const hasTorch = backCamera?.device.hasTorch ?? false;

  const reportFailure = () => onError({ code: 'failed' });
  const reportTorchAvailability = useEffectEvent(() => onTorchAvailable(hasTorch));

  function reportCodes(codes) {
    const visibleCodes = isActive && viewSize ? selectVisibleCodes(codes, viewSize) : [];
    if (visibleCodes.length > 0) {
      onCodes(visibleCodes);
    }
  }

  const codeOutput = useCodeOutput({
    cameraRef,
    viewSize,
    onCodes: reportCodes,
    onError: reportFailure,
  });

  useEffect(() => {
    reportTorchAvailability();
  }, [hasTorch]);

  // Not the `torchMode` prop, which sends rejections to onError: Android rejects a torch request
  // when the session is not running and when a later request supersedes it. Scanning continues
  // in both cases.
  useEffect(() => {
    if (isRunning && hasTorch) {
      cameraRef.current.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
    }
  }, [isRunning, hasTorch, isTorchOn]);

  return (
    <View
      testID="camera-view"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
    >
      {backCamera && (
        <Camera
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          device={backCamera.device}
          zoom={backCamera.zoom}
          isActive={isActive}
          outputs={[codeOutput]}
          resizeMode="cover"
          // Keeps frames aligned with the view when the phone is held flat or sideways.
          orientationSource="interface"
          // Android's default SurfaceView ignores the opacity and transforms of screen transitions.
          implementationMode="compatible"
          onStarted={() => setIsRunning(true)}
          onStopped={() => setIsRunning(false)}
          onError={reportFailure}
        />
      )}
    </View>
  );
}
