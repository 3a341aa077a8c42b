// The dev entry. The page stays empty until the workbench or a Playwright driver calls startPhone.
import { createRoot } from 'react-dom/client';
import { createFirestoreSource } from '../../../src/services/sync/createFirestoreSource.js';
import { createFunctionsClient } from '../../../src/services/createFunctionsClient.js';
import { createEmulatorApp } from '../../emulators/connectEmulators.js';
import { createFakeDevice } from '../../fakes/createFakeDevice.js';
import { createBrowserSqlite } from './createBrowserSqlite.js';
import { createWebcam } from './createWebcam.js';
import { emulateBackButton } from './emulateBackButton.js';
import { emulateNativeText } from './emulateNativeText.js';
import { emulateOffline } from './emulateOffline.js';
import { PhoneRoot } from './PhoneRoot.js';
import { preventClippedScroll } from './preventClippedScroll.js';

const loadFonts = () => Promise.all([...document.fonts].map((font) => font.load()));

/**
 * Renders the app on fake adapters and resolves to the handles that control them.
 * `backend` is createEmulatorApp's argument and `deviceState` is createFakeDevice's. With
 * `databaseFiles`, a result of `sqlite.exportFiles()`, the app runs on copies of them in memory.
 */
async function startPhone({ backend, deviceState, textScale = 1, databaseFiles }) {
  const webcam = createWebcam((codes) => controls.emitCodes(codes));
  const { adapters, controls } = createFakeDevice(deviceState, { CameraBackdrop: webcam.Backdrop });
  const sqlite = createBrowserSqlite({ isPersistent: databaseFiles === undefined });
  const firebaseApp = createEmulatorApp(backend);

  emulateOffline(controls);
  emulateNativeText(textScale);
  preventClippedScroll();
  const pressBack = emulateBackButton();
  await Promise.all([loadFonts(), sqlite.importFiles(databaseFiles ?? [])]);

  createRoot(document.getElementById('root')).render(
    <PhoneRoot
      adapters={{
        ...adapters,
        sqlite,
        catalogSource: createFirestoreSource(firebaseApp),
        functions: createFunctionsClient(firebaseApp),
      }}
    />,
  );

  window.phone = { controls, sqlite, webcam, pressBack };
  return window.phone;
}

window.startPhone = startPhone;
