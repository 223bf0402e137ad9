/** Returns `runSerially(task)`, which starts each task after the previous one has settled, and returns its result. */
export function createSerialRunner() {
  let previousTask = Promise.resolve();
  return function runSerially(task) {
    const result = previousTask.then(task);
    // The caller receives the rejection through `result`.
    previousTask = result.catch(() => {});
    return result;
  };
}

/** At most one timer for each key. `onExpired(key)` is called when it ends. */
export function createKeyedTimers(onExpired) {
  const timersByKey = new Map();

  function cancelTimer(key) {
    clearTimeout(timersByKey.get(key));
    timersByKey.delete(key);
  }

  return {
    hasTimer: (key) => timersByKey.has(key),

    /** Does nothing when `key` has a timer. */
    startTimer(key, delayMs) {
      if (timersByKey.has(key)) return;
      const timer = setTimeout(() => {
        timersByKey.delete(key);
        onExpired(key);
      }, delayMs);
      timersByKey.set(key, timer);
    },

    cancelTimer,
    cancelAllTimers: () => [...timersByKey.keys()].forEach(cancelTimer),
  };
}
