import { useRef, useState } from 'react';
import { DevPanel } from './DevPanel.js';
import { clearSavedDevice, readSavedDevice, updateSavedDevice } from './savedDevice.js';

/** The phone in an iframe, so that the app's window has a phone's size, and the dev panel. */
export function Workbench({ settings }) {
  const frameRef = useRef(null);
  const [phone, setPhone] = useState(null);
  const [isPanelOpen, setPanelOpen] = useState(false);
  const { textScale = 1 } = readSavedDevice();

  function saveDeviceState({ permissions, permissionAnswers, position, isOnline, clockOffsetMs }) {
    updateSavedDevice({
      deviceState: { permissions, permissionAnswers, position, isOnline },
      clockAdvanceMs: clockOffsetMs - settings.clockOffsetMs,
    });
  }

  async function handleFrameLoad() {
    setPhone(null);
    const { deviceState, clockAdvanceMs = 0, ...saved } = readSavedDevice();
    const startedPhone = await frameRef.current.contentWindow.startPhone({
      backend: settings.backend,
      deviceState: { ...deviceState, clockOffsetMs: settings.clockOffsetMs + clockAdvanceMs },
      textScale: saved.textScale,
    });
    startedPhone.controls.subscribe(saveDeviceState);
    setPhone(startedPhone);
  }

  function restartApp(changes) {
    updateSavedDevice(changes);
    setPhone(null);
    frameRef.current.contentWindow.location.reload();
  }

  async function reinstallApp() {
    await phone.sqlite.removeAll();
    clearSavedDevice();
    restartApp();
  }

  return (
    <main className="workbench" data-panel-open={isPanelOpen}>
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Salsala"
          src="./phone.html"
          allow="camera"
          onLoad={handleFrameLoad}
        />
      </div>
      <button className="panel-toggle" onClick={() => setPanelOpen(!isPanelOpen)}>
        {isPanelOpen ? 'Back to the app' : 'Dev panel'}
      </button>
      <aside className="panel">
        <header>
          <h1>Salsala preview</h1>
          <p className="notice">
            {settings.hasSamplePrices
              ? 'The chains are real. The sample’s branches, products and prices are invented.'
              : 'Prices come from the imported feed files.'}
          </p>
        </header>
        {phone ? (
          <DevPanel
            phone={phone}
            textScale={textScale}
            settings={settings}
            onScan={() => setPanelOpen(false)}
            onRestart={restartApp}
            onReinstall={reinstallApp}
          />
        ) : (
          <p className="hint">Starting the app. It runs in one browser tab at a time.</p>
        )}
      </aside>
    </main>
  );
}
