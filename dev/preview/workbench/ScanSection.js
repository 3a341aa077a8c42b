import { useState } from 'react';
import { SHOWCASE_BARCODES } from '../../sample/showcase.js';
import { Section, Toggle } from './fields.js';

export function ScanSection({ phone, isCameraActive, hasSamplePrices, onScan }) {
  const [isWebcamOn, setWebcamOn] = useState(false);
  const [webcamError, setWebcamError] = useState(null);

  function scanBarcode(digits) {
    phone.controls.scanBarcode(digits);
    onScan();
  }

  function handleSubmit(event) {
    event.preventDefault();
    scanBarcode(new FormData(event.target).get('digits').replace(/\D/g, ''));
  }

  async function switchWebcam(shouldStart) {
    setWebcamError(null);
    try {
      await (shouldStart ? phone.webcam.start() : phone.webcam.stop());
      setWebcamOn(shouldStart);
    } catch (error) {
      setWebcamError(`The webcam did not start: ${error.message}`);
    }
  }

  return (
    <Section title="Show the camera a barcode" isWide>
      {!isCameraActive && <p className="hint">The camera is off. Open the Scan tab first.</p>}
      <fieldset disabled={!isCameraActive}>
        {hasSamplePrices && (
          <div className="barcodes">
            {SHOWCASE_BARCODES.map(({ digits, label }) => (
              <button key={digits} onClick={() => scanBarcode(digits)}>
                <bdi>{label}</bdi>
                <small>{digits}</small>
              </button>
            ))}
          </div>
        )}
        <form className="button-row" onSubmit={handleSubmit}>
          <input name="digits" aria-label="Barcode" placeholder="Any barcode" required />
          <button className="primary">Scan</button>
        </form>
      </fieldset>
      <Toggle label="Read barcodes with the webcam" isOn={isWebcamOn} onChange={switchWebcam} />
      {webcamError && <p role="alert">{webcamError}</p>}
    </Section>
  );
}
