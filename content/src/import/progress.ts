export interface ImportContext {
  signal: AbortSignal;
  log: (line: string) => void;
}

const PROGRESS_STEP_PERCENT = 20;

/** Returns a function that takes the completed fraction and logs one line for each step that it passes. */
export function createProgressLogger(label: string, { log }: ImportContext): (fraction: number) => void {
  let loggedPercent = 0;
  return (fraction) => {
    const percent = Math.floor((Math.min(fraction, 1) * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent <= loggedPercent) return;
    loggedPercent = percent;
    log(`${label}: ${percent}%`);
  };
}
