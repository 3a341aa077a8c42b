/** Makes `fetch` fail while the fake device is offline, including requests already in flight. */
export function emulateOffline(controls) {
  const sendRequest = window.fetch.bind(window);

  window.fetch = (resource, options) => {
    // The page's own files, such as .wasm modules, are part of the installed app.
    if (new URL(resource.url ?? resource, location.href).origin === location.origin) {
      return sendRequest(resource, options);
    }
    const offlineError = new TypeError('Network request failed');
    if (!controls.getState().isOnline) {
      return Promise.reject(offlineError);
    }
    return new Promise((resolve, reject) => {
      const unsubscribe = controls.subscribe(({ isOnline }) => isOnline || reject(offlineError));
      sendRequest(resource, options).then(resolve, reject).finally(unsubscribe);
    });
  };
}
