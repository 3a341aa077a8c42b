const QUIET_MS = 150;
const TIMEOUT_MS = 2000;

/** Waits until the document has stopped changing and SQLite is idle, or for `TIMEOUT_MS`. */
export function waitUntilSettled(page) {
  return page.evaluate(
    async ([quietMs, timeoutMs]) => {
      const startTime = performance.now();
      let lastChangeTime = startTime;
      const recordChange = () => {
        lastChangeTime = performance.now();
      };
      const observer = new MutationObserver(recordChange);
      const mutationTypes = { attributes: true, characterData: true, childList: true };
      observer.observe(document.body, { ...mutationTypes, subtree: true });

      // Counting frames as well keeps a stalled page from looking quiet.
      let quietFrameCount = 0;
      while (performance.now() - startTime < timeoutMs) {
        const frameStartTime = performance.now();
        await new Promise(requestAnimationFrame);
        if (!window.phone.sqlite.isIdle()) {
          recordChange();
        }
        quietFrameCount = lastChangeTime >= frameStartTime ? 0 : quietFrameCount + 1;
        if (quietFrameCount >= 4 && performance.now() - lastChangeTime >= quietMs) {
          break;
        }
      }
      observer.disconnect();
    },
    [QUIET_MS, TIMEOUT_MS],
  );
}
