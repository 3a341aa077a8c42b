import { initializeApp } from 'firebase/app';
import Config from 'react-native-config';

function readSetting(name) {
  if (!Config[name]) {
    throw new Error(`${name} is not set. Add it to .env and rebuild the native app.`);
  }
  return Config[name];
}

/** Returns the Firebase app of the project that .env named when the native app was built. */
export function getFirebaseApp() {
  return initializeApp({
    projectId: readSetting('FIREBASE_PROJECT_ID'),
    apiKey: readSetting('FIREBASE_API_KEY'),
    appId: readSetting('FIREBASE_APP_ID'),
  });
}
