import { trigger } from 'react-native-haptic-feedback';

/** Haptic feedback, subject to the system's vibration settings. */
export const haptics = {
  signalScan: () => trigger('notificationSuccess', { enableVibrateFallback: true }),
  signalSelection: () => trigger('selection'),
};
