const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs a command-line `main({ startService, signal })`, then exits. `startService` takes a promise
 * of `{ stop }`. Every service stops when `main` ends or a signal arrives, and `signal` aborts.
 * An error prints as its message alone.
 */
export async function runCommand(main) {
  const abortController = new AbortController();
  const servicePromises = [];

  function startService(servicePromise) {
    servicePromises.push(servicePromise);
    return servicePromise;
  }

  const interruption = new Promise((resolve) => {
    SIGNALS.forEach((signalName) => process.on(signalName, resolve));
  });

  try {
    await Promise.race([main({ startService, signal: abortController.signal }), interruption]);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
  abortController.abort();
  // A service that is still starting stops once it has started.
  await Promise.allSettled(servicePromises.map(async (promise) => (await promise).stop()));
  process.exit();
}
