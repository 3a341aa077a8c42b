import { CameraView } from './CameraView.js';

/** The barcode camera, on react-native-vision-camera. */
export const camera = { CameraView };
