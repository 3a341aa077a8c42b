// Jest resolves the iOS code output. The stub follows vision-camera's CameraRef and device factory.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import { CameraView } from './CameraView.js';

const mockCameraRef = {
  controller: { setTorchMode: jest.fn() },
  convertScannedObjectCoordinatesToViewCoordinates: jest.fn(),
};

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { createDeviceFactory: jest.fn() },
  useObjectOutput: (options) => options,
  Camera({ ref }) {
    require('react').useImperativeHandle(ref, () => mockCameraRef);
    return null;
  },
}));

const WIDE = { position: 'back', type: 'wide-angle', hasTorch: true, zoomLensSwitchFactors: [] };
const DUAL_WIDE = { ...WIDE, type: 'dual-wide', zoomLensSwitchFactors: [2] };
const FRONT = { ...WIDE, position: 'front', hasTorch: false };

const { setTorchMode } = mockCameraRef.controller;
const convertCoordinates = mockCameraRef.convertScannedObjectCoordinatesToViewCoordinates;
const getCameraProps = () => screen.UNSAFE_getByType(Camera).props;

async function renderCamera({ devices = [WIDE], ...props } = {}) {
  VisionCamera.createDeviceFactory.mockResolvedValueOnce({
    cameraDevices: devices,
    getDefaultCamera: (position) => devices.find((device) => device.position === position),
  });
  const callbacks = { onCodes: jest.fn(), onError: jest.fn(), onTorchAvailable: jest.fn() };
  render(<CameraView isActive isTorchOn={false} {...callbacks} {...props} />);
  await act(async () => {});
  fireEvent(screen.getByTestId('camera-view'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });
  return callbacks;
}

const emitCode = (value) => getCameraProps().outputs[0].onObjectsScanned([{ value }]);
const startSession = () => act(async () => getCameraProps().onStarted());

beforeEach(() => {
  jest.clearAllMocks();
  setTorchMode.mockResolvedValue();
  convertCoordinates.mockReturnValue({ boundingBox: { x: 50, y: 390, width: 100, height: 20 } });
});

describe('device', () => {
  test("is the multi-lens device, at the main lens's field of view", async () => {
    await renderCamera({ devices: [WIDE, DUAL_WIDE] });
    expect(getCameraProps()).toMatchObject({ device: DUAL_WIDE, zoom: 2 });
  });

  test('is the default back camera when there is no dual-wide device', async () => {
    await renderCamera({ devices: [FRONT, WIDE] });
    expect(getCameraProps()).toMatchObject({ device: WIDE, zoom: undefined });
  });

  test('is not reported missing while the device list loads', async () => {
    const { onError } = await renderCamera();
    expect(onError).not.toHaveBeenCalled();
  });

  test('is reported missing without a back camera', async () => {
    const { onError } = await renderCamera({ devices: [FRONT] });
    expect(onError).toHaveBeenCalledWith({ code: 'noDevice' });
  });

  test('is reported failed on a session error', async () => {
    const { onError } = await renderCamera();
    getCameraProps().onError(new Error('Camera disabled'));
    expect(onError).toHaveBeenCalledWith({ code: 'failed' });
  });
});

describe('codes', () => {
  test('have their centre as fractions of the view', async () => {
    const { onCodes } = await renderCamera();
    emitCode('7290000066318');
    expect(onCodes).toHaveBeenCalledWith([{ value: '7290000066318', center: { x: 0.25, y: 0.5 } }]);
  });

  test('are dropped when cropped from the view', async () => {
    const { onCodes } = await renderCamera();
    convertCoordinates.mockReturnValue({ boundingBox: { x: -90, y: 390, width: 60, height: 20 } });
    emitCode('7290000066318');
    expect(onCodes).not.toHaveBeenCalled();
  });

  test('are dropped without a value', async () => {
    const { onCodes } = await renderCamera();
    emitCode(undefined);
    expect(onCodes).not.toHaveBeenCalled();
  });

  test('are dropped before the preview is ready', async () => {
    const { onCodes } = await renderCamera();
    convertCoordinates.mockImplementation(() => {
      throw new Error("PreviewView isn't ready yet!");
    });
    emitCode('7290000066318');
    expect(onCodes).not.toHaveBeenCalled();
  });

  test('are dropped while inactive', async () => {
    const { onCodes } = await renderCamera({ isActive: false });
    emitCode('7290000066318');
    expect(onCodes).not.toHaveBeenCalled();
  });
});

describe('torch', () => {
  test.each([true, false])('availability is reported as %s', async (hasTorch) => {
    const { onTorchAvailable } = await renderCamera({ devices: [{ ...WIDE, hasTorch }] });
    expect(onTorchAvailable).toHaveBeenLastCalledWith(hasTorch);
  });

  test('is set only after the session starts', async () => {
    await renderCamera({ isTorchOn: true });
    expect(setTorchMode).not.toHaveBeenCalled();
    await startSession();
    expect(setTorchMode).toHaveBeenCalledWith('on');
  });

  test('rejection is not a camera failure', async () => {
    const { onError } = await renderCamera({ isTorchOn: true });
    setTorchMode.mockRejectedValue(new Error('Camera is not active.'));
    await startSession();
    expect(onError).not.toHaveBeenCalled();
  });
});
