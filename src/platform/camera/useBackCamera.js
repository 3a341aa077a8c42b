import { useEffect, useEffectEvent, useState } from 'react';
import { VisionCamera } from 'react-native-vision-camera';

async function findBackCamera() {
  const factory = await VisionCamera.createDeviceFactory();

  // The main lens of recent iPhones cannot focus closer than about 20 cm. The 'dual-wide' device
  // switches to the ultra-wide lens at close range. It starts on that lens, and its first switch
  // factor is the zoom that gives the main lens's field of view.
  const dualWideDevice = factory.cameraDevices.find(
    ({ position, type }) => position === 'back' && type === 'dual-wide',
  );
  if (dualWideDevice) {
    return { device: dualWideDevice, zoom: dualWideDevice.zoomLensSwitchFactors[0] };
  }

  // Android's default is already the multi-lens device. It reports no lens types, so ranking
  // devices with useCameraDevice's filter would prefer a single lens.
  const defaultDevice = factory.getDefaultCamera('back');
  return defaultDevice ? { device: defaultDevice } : null;
}

/** Returns `{ device, zoom }` of the back camera, or null while loading and after `onError`. */
export function useBackCamera(onError) {
  const [backCamera, setBackCamera] = useState(null);
  const reportError = useEffectEvent((code) => onError({ code }));

  useEffect(() => {
    findBackCamera().then(
      (camera) => (camera ? setBackCamera(camera) : reportError('noDevice')),
      () => reportError('failed'),
    );
  }, []);

  return backCamera;
}
