import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';

/**
 * Tracks the camera permission while `isVisible`, and asks for it the first time.
 * `status` is `checking`, `asking`, `granted`, `denied` (may be asked again), `blocked` or `unavailable`.
 */
export function useCameraPermission(isVisible) {
  const { permissions } = useServices();
  const [status, setStatus] = useState('checking');
  const hasAsked = useRef(false);

  const request = useCallback(async () => {
    hasAsked.current = true;
    setStatus('asking');
    const answer = await permissions.request('camera');
    setStatus(answer === 'requestable' ? 'denied' : answer);
  }, [permissions]);

  useEffect(() => {
    async function checkPermission() {
      const answer = await permissions.check('camera');
      if (answer !== 'requestable') {
        setStatus(answer);
      } else if (hasAsked.current) {
        // Android reports a blocked permission as requestable, so the request's answer stands.
        setStatus((lastStatus) => (lastStatus === 'granted' ? 'denied' : lastStatus));
      } else {
        await request();
      }
    }
    if (isVisible) {
      checkPermission();
    }
  }, [isVisible, permissions, request]);

  return { status, request };
}
