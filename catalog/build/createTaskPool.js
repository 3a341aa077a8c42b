import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { Piscina } from 'piscina';

/** Enough for the largest accepted file, and low enough to make V8 collect garbage early. */
const WORKER_HEAP_MB = 1024;

/** Returns a pool with one thread per core that runs the exports of worker.js. */
export function createTaskPool(onProgress) {
  const pool = new Piscina({
    filename: fileURLToPath(new URL('./worker.js', import.meta.url)),
    minThreads: 0,
    maxThreads: availableParallelism(),
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });
  return {
    /** Runs task `name` once for each of `inputs` and resolves to the results in order. */
    runTasks(name, inputs) {
      let completedCount = 0;
      return Promise.all(
        inputs.map(async (input) => {
          const result = await pool.run(input, { name });
          completedCount += 1;
          onProgress({ taskName: name, completedCount, totalCount: inputs.length });
          return result;
        }),
      );
    },
    close: () => pool.destroy(),
  };
}
