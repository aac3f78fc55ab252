/**
 * Wraps `task` so that at most one run is in progress. Calls made during a run share one further
 * run, so each caller's promise covers a run that started after its call.
 */
export function createSingleFlight(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let nextRun: Promise<void> | null = null;

  function startNextRun(): Promise<void> {
    nextRun = null;
    return run();
  }

  function run(): Promise<void> {
    if (currentRun) {
      nextRun ??= currentRun.then(startNextRun, startNextRun);
      return nextRun;
    }
    currentRun = task().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return run;
}
