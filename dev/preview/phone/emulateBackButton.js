import { BackHandler } from 'react-native';

const isModalOpen = () => document.querySelector('[role="dialog"]') !== null;

/**
 * Implements `BackHandler`, for which react-native-web only logs an error, with Escape as Android's
 * Back button. Returns a function that presses it. React Navigation ignores it in a browser.
 */
export function emulateBackButton() {
  const handlers = new Set();

  BackHandler.addEventListener = (eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };

  // An open Modal receives Escape from react-native-web, as onRequestClose.
  const handleKeyUp = ({ key }) => {
    if (key === 'Escape' && !isModalOpen()) {
      [...handlers].reverse().some((handler) => handler());
    }
  };
  window.addEventListener('keyup', handleKeyUp, { capture: true });

  return () => document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
}
