import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { locateDevice } from '../../store/locationThunks.js';

/**
 * "Use my location". A failure opens the address field with its cause, and leaving the screen
 * meanwhile discards the position.
 */
export function useLocateDevice(onLocated) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isLocating, setIsLocating] = useState(false);
  const abortController = useRef(null);
  useFocusEffect(useCallback(() => () => abortController.current?.abort(), []));

  async function locate() {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setIsLocating(true);
    const { errorCode } = await dispatch(locateDevice(signal));
    setIsLocating(false);
    if (signal.aborted) {
      return;
    }
    if (errorCode) {
      navigation.navigate('Address', { positionErrorCode: errorCode });
    } else {
      onLocated?.();
    }
  }

  return { isLocating, locate };
}
