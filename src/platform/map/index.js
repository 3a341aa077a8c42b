import { Platform } from 'react-native';
import Config from 'react-native-config';
import { MapView } from './MapView.js';

/** Apple Maps on iOS and Google Maps on Android, which crashes when rendered without a key. */
export const map = {
  get isAvailable() {
    return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
  },
  MapView,
};
