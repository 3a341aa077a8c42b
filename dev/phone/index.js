// The entry of debug builds: the real adapters, connected to the emulators of `npm run dev`.
import { TurboModuleRegistry } from 'react-native';
import { registerApp } from '../../index.js';
import { createEmulatorApp } from '../emulators/connectEmulators.js';

const FIRESTORE_PORT = 8080;
const FUNCTIONS_PORT = 5001;

// The emulators run beside Metro, whose address differs by device: 10.0.2.2 in Android's emulator.
const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();

registerApp(() =>
  createEmulatorApp({
    host: new URL(scriptURL).hostname,
    firestorePort: FIRESTORE_PORT,
    functionsPort: FUNCTIONS_PORT,
  }),
);
