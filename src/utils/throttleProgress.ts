import type { Progress } from './steps';

const REPORT_INTERVAL_MS = 250;

/** Each report renders a screen, which can cost more than the step that it reports. */
export const throttleProgress = (onProgress: Progress): Progress => {
  let reportedAt = Date.now();
  return progress => {
    if (Date.now() - reportedAt >= REPORT_INTERVAL_MS) {
      reportedAt = Date.now();
      onProgress(progress);
    }
  };
};
