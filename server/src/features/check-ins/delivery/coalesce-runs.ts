/**
 * Returns a function that requests a run of `task`. Runs never overlap, and all requests made during one run
 * are served by a single further run.
 */
export function coalesceRuns(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let isRequested = false;
  let activeLoop: Promise<void> | undefined;

  async function runWhileRequested(): Promise<void> {
    while (isRequested) {
      isRequested = false;
      await task().catch(onError);
    }
    activeLoop = undefined;
  }

  return () => {
    isRequested = true;
    activeLoop ??= runWhileRequested();
    return activeLoop;
  };
}
