import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onPress` instead of navigating back when Android's back button is pressed. */
export function useBackButton(onPress, isEnabled = true) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress, isEnabled]);
}
