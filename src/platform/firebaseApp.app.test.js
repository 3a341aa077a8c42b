import Config from 'react-native-config';
import { getFirebaseApp } from './firebaseApp.js';

jest.mock('react-native-config', () => ({}));
jest.mock('firebase/app', () => ({ initializeApp: (options) => ({ options }) }));

beforeEach(() => {
  Object.assign(Config, {
    FIREBASE_PROJECT_ID: 'project',
    FIREBASE_API_KEY: 'key',
    FIREBASE_APP_ID: 'app',
  });
});

test('takes its options from the build settings', () => {
  expect(getFirebaseApp().options).toEqual({ projectId: 'project', apiKey: 'key', appId: 'app' });
});

test('names an empty setting', () => {
  Config.FIREBASE_APP_ID = '';
  expect(getFirebaseApp).toThrow('FIREBASE_APP_ID is not set');
});
