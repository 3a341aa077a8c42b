import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH = 290;

/** True when the text is so large for the screen that a row's columns should stack. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
