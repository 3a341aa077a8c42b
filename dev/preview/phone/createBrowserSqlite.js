/** Creates the `sqlite` adapter on WebAssembly SQLite. `isPersistent` files survive a reload. */
export function createBrowserSqlite({ isPersistent }) {
  const worker = new Worker(new URL('./sqliteWorker.js', import.meta.url), {
    type: 'module',
    name: isPersistent ? 'persistent' : 'memory',
  });
  let pendingCallCount = 0;

  async function callWorker(operation, ...args) {
    const { port1, port2 } = new MessageChannel();
    pendingCallCount += 1;
    const { data } = await new Promise((resolve) => {
      port1.onmessage = resolve;
      worker.postMessage({ operation, args }, [port2]);
    });
    pendingCallCount -= 1;
    port1.close();
    if (data.errorMessage !== undefined) {
      throw new Error(data.errorMessage);
    }
    return data.result;
  }

  return {
    async open({ name }) {
      const handle = crypto.randomUUID();
      await callWorker('open', handle, `/${name}`);
      return {
        execute: (sql, params) => callWorker('execute', handle, sql, params),
        executeBatch: (statements) => callWorker('executeBatch', handle, statements),
        close: () => callWorker('close', handle),
      };
    },
    remove: ({ name }) => callWorker('remove', `/${name}`),

    // For the workbench and the screenshot driver; the app does not call these.
    removeAll: () => callWorker('removeAll'),
    exportFiles: () => callWorker('exportFiles'),
    importFiles: (files) => callWorker('importFiles', files),
    isIdle: () => pendingCallCount === 0,
  };
}
