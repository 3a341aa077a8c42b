import { AppState } from 'react-native';

// iOS is 'inactive' behind a permission prompt or Control Center, while the app is still visible.
const isForegroundState = (state) => state !== 'background';

/** Moves between the foreground and the background. */
export const appState = {
  subscribe(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
