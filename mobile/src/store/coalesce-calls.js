/**
 * Wraps `task` so that it never runs concurrently. Calls made during a run share one later run,
 * because the current one may already have read outdated data.
 */
export function coalesceCalls(task) {
  let currentRun = null;
  let queuedRun = null;

  function startRun() {
    queuedRun = null;
    currentRun = task().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return function requestRun() {
    if (queuedRun) return queuedRun;
    if (!currentRun) return startRun();
    queuedRun = currentRun.then(startRun, startRun);
    return queuedRun;
  };
}
