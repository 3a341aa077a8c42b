import { createDeviceStore } from './createDeviceStore.js';
import { createFakeCamera } from './createFakeCamera.js';
import { FakeMapView } from './map/FakeMapView.js';

const DEFAULT_STATE = {
  permissions: { camera: 'requestable', location: 'requestable' },
  // The status that a request gives while the permission is 'requestable', or 'unanswered'.
  permissionAnswers: { camera: 'granted', location: 'granted' },
  // Central Tel Aviv, the position that the sample's showcase barcodes assume.
  position: { lat: 32.0809, lng: 34.7806 },
  cameraError: null,
  isOnline: true,
  isForeground: true,
  isMapAvailable: true,
  shouldMapThrow: false,
  shouldDirectionsFail: false,
  clockOffsetMs: 0,

  // Recorded from the app's calls.
  isCameraActive: false,
  isTorchOn: false,
  scanHapticCount: 0,
  selectionHapticCount: 0,
  permissionRequests: [],
  sharedTexts: [],
  openedDirections: [],
  settingsOpenCount: 0,
};

const AGREEING_FRAME_COUNT = 4;

function ThrowingMapView() {
  throw new Error('Simulated render error.');
}

function createFakePermissions(store) {
  return {
    check: async (name) => store.getState().permissions[name],

    async request(name) {
      store.appendEntry('permissionRequests', name);
      const { permissions, permissionAnswers } = store.getState();
      if (permissions[name] === 'requestable' && permissionAnswers[name] === 'unanswered') {
        await new Promise(() => {});
      }
      if (permissions[name] === 'requestable') {
        store.setState({ permissions: { ...permissions, [name]: permissionAnswers[name] } });
      }
      return store.getState().permissions[name];
    },

    async openSettings() {
      store.setState({ settingsOpenCount: store.getState().settingsOpenCount + 1 });
    },
  };
}

function createFakeLocation(store) {
  return {
    async getPosition() {
      const { permissions, position } = store.getState();
      const code = permissions.location === 'granted' ? position.errorCode : 'denied';
      if (code) {
        throw Object.assign(new Error(`getPosition failed with code "${code}".`), { code });
      }
      return { lat: position.lat, lng: position.lng };
    },
  };
}

function createFakeNetwork(store) {
  return {
    subscribe(listener) {
      listener(store.getState().isOnline);
      return store.subscribeToKey('isOnline', listener);
    },
  };
}

function createFakeDirections(store) {
  return {
    async open(destination) {
      if (store.getState().shouldDirectionsFail) {
        throw new Error('No maps app can open the destination.');
      }
      store.appendEntry('openedDirections', destination);
    },
  };
}

function createFakeHaptics(store) {
  const incrementCount = (key) => store.setState({ [key]: store.getState()[key] + 1 });
  return {
    signalScan: () => incrementCount('scanHapticCount'),
    signalSelection: () => incrementCount('selectionHapticCount'),
  };
}

/**
 * Creates fakes of the phone's adapters, and the controls that drive and inspect them.
 * `initialState` overrides keys of `DEFAULT_STATE`, and its `now` (epoch ms) sets the clock.
 * `CameraBackdrop` replaces the picture behind the fake camera.
 */
export function createFakeDevice({ now, ...initialState } = {}, { CameraBackdrop } = {}) {
  const store = createDeviceStore({
    ...DEFAULT_STATE,
    ...initialState,
    permissions: { ...DEFAULT_STATE.permissions, ...initialState.permissions },
    permissionAnswers: { ...DEFAULT_STATE.permissionAnswers, ...initialState.permissionAnswers },
  });
  const { CameraView, emitCodes } = createFakeCamera(store, CameraBackdrop);

  const adapters = {
    camera: { CameraView },
    map: {
      get isAvailable() {
        return store.getState().isMapAvailable;
      },
      MapView: store.getState().shouldMapThrow ? ThrowingMapView : FakeMapView,
    },
    location: createFakeLocation(store),
    permissions: createFakePermissions(store),
    haptics: createFakeHaptics(store),
    network: createFakeNetwork(store),
    appState: { subscribe: (listener) => store.subscribeToKey('isForeground', listener) },
    sharing: { shareText: async (text) => store.appendEntry('sharedTexts', text) },
    directions: createFakeDirections(store),
    clock: { getNow: () => Date.now() + store.getState().clockOffsetMs },
  };

  const controls = {
    getState: store.getState,
    subscribe: store.subscribe,
    /** Delivers one frame of `{ value, center }` codes. An inactive camera delivers nothing. */
    emitCodes,
    scanBarcode(digits) {
      for (let frameIndex = 0; frameIndex < AGREEING_FRAME_COUNT; frameIndex += 1) {
        emitCodes([{ value: digits, center: { x: 0.5, y: 0.5 } }]);
      }
    },
    setCameraError: (cameraError) => store.setState({ cameraError }),
    setPermission: (name, status) =>
      store.setState({ permissions: { ...store.getState().permissions, [name]: status } }),
    setPermissionAnswer: (name, status) =>
      store.setState({
        permissionAnswers: { ...store.getState().permissionAnswers, [name]: status },
      }),
    /** `position` is `{ lat, lng }`, or `{ errorCode }` to make `getPosition` reject. */
    setPosition: (position) => store.setState({ position }),
    setOnline: (isOnline) => store.setState({ isOnline }),
    setForeground: (isForeground) => store.setState({ isForeground }),
    /** Sets the clock, which then keeps running. */
    setNow: (epochMs) => store.setState({ clockOffsetMs: epochMs - Date.now() }),
  };

  if (now !== undefined) {
    controls.setNow(now);
  }
  return { adapters, controls };
}
