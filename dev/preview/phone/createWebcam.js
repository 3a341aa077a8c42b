import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import zxingWasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { createDeviceStore } from '../../fakes/createDeviceStore.js';
import { ShelfBackdrop } from '../../fakes/ShelfBackdrop.js';

const FRAME_INTERVAL_MS = 100;
const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'cover' };

// The library's default location for the .wasm file is a CDN.
prepareZXingModule({ overrides: { locateFile: () => zxingWasmUrl } });

/** Returns the centre of `box` as fractions of the element, which crops the video to cover it. */
function getCenterInView(box, { videoWidth, videoHeight, clientWidth, clientHeight }) {
  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  return {
    x: 0.5 + ((box.x + box.width / 2 - videoWidth / 2) * scale) / clientWidth,
    y: 0.5 + ((box.y + box.height / 2 - videoHeight / 2) * scale) / clientHeight,
  };
}

function WebcamVideo({ stream, onCodes }) {
  const videoRef = useRef(null);

  useEffect(() => {
    const video = videoRef.current;
    const detector = new BarcodeDetector({ formats: ['ean_13', 'ean_8', 'upc_a'] });
    video.srcObject = stream;

    const timer = setInterval(async () => {
      const hasFrame = video.readyState >= video.HAVE_CURRENT_DATA;
      const barcodes = hasFrame ? await detector.detect(video) : [];
      if (barcodes.length > 0) {
        onCodes(
          barcodes.map(({ rawValue, boundingBox }) => ({
            value: rawValue,
            center: getCenterInView(boundingBox, video),
          })),
        );
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [stream, onCodes]);

  return <video ref={videoRef} style={VIDEO_STYLE} autoPlay muted playsInline />;
}

/** Creates the fake camera's backdrop: the drawn shelf, or after `start()` the decoded webcam. */
export function createWebcam(onCodes) {
  const store = createDeviceStore({ stream: null });
  const getStream = () => store.getState().stream;

  function Backdrop({ isActive, isTorchOn }) {
    const stream = useSyncExternalStore(store.subscribe, getStream);
    return stream && isActive ? (
      <WebcamVideo stream={stream} onCodes={onCodes} />
    ) : (
      <ShelfBackdrop isTorchOn={isTorchOn} />
    );
  }

  return {
    Backdrop,
    async start() {
      const video = { facingMode: 'environment', width: { ideal: 1280 } };
      store.setState({ stream: await navigator.mediaDevices.getUserMedia({ video }) });
    },
    stop() {
      getStream()
        ?.getTracks()
        .forEach((track) => track.stop());
      store.setState({ stream: null });
    },
  };
}
