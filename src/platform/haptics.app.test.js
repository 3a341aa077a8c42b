// Runs the library's own JavaScript over a stub of its native module.
import { NativeModules } from 'react-native';

const trigger = jest.fn();
NativeModules.RNHapticFeedback = { trigger };
const { HapticFeedbackTypes } = require('react-native-haptic-feedback');
const { haptics } = require('./haptics.js');

test.each([
  ['signalScan', HapticFeedbackTypes.notificationSuccess],
  ['signalSelection', HapticFeedbackTypes.selection],
])("%s triggers %s, subject to the system's settings", (methodName, expectedType) => {
  haptics[methodName]();
  expect(trigger).toHaveBeenLastCalledWith(
    expectedType,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
