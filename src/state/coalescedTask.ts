export interface CoalescedTask {
  /** Resolves once a run that started after this call has ended. */
  run: () => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

/**
 * Runs `task` one run at a time. Calls made while a run is queued share that run.
 * `task` must handle its own errors.
 */
export function createCoalescedTask(task: () => Promise<void>): CoalescedTask {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return {
    run() {
      if (!isRunQueued) {
        isRunQueued = true;
        lastRun = lastRun.then(() => {
          isRunQueued = false;
          return task();
        });
      }
      return lastRun;
    },
    async waitUntilIdle() {
      let awaitedRun: Promise<void>;
      do {
        awaitedRun = lastRun;
        await awaitedRun;
      } while (awaitedRun !== lastRun);
    },
  };
}
