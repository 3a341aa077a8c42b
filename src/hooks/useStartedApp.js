import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { startApp } from '../startApp.js';

/** Returns `startApp`'s result, or null while the databases open. A failure shows recovery. */
export function useStartedApp(adapters, i18n) {
  const [app, setApp] = useState(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const startup = startApp(adapters, i18n);
    startup.then(setApp, showBoundary);
    return () => {
      // A failed startup has nothing to stop, and showBoundary has reported it.
      startup.then((startedApp) => startedApp.stop()).catch(() => {});
    };
  }, [adapters, i18n, showBoundary]);

  return app;
}
