import type { Progress } from '../steps';

const TASK_BUDGET_MS = 15;

/** Await it after each small step of long work. */
export type ProgressReporter = (progress: number) => Promise<void>;

/** Calls `onProgress` and yields to the event loop, whenever a task has used its budget. */
export const createProgressReporter = (
  onProgress: Progress,
): ProgressReporter => {
  let taskStart = Date.now();
  return async progress => {
    if (Date.now() - taskStart >= TASK_BUDGET_MS) {
      onProgress(progress);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      taskStart = Date.now();
    }
  };
};

/** Maps a stage's progress, from 0 to 1, to the range from `start` to `end`. */
export const scaleProgress =
  (
    reportProgress: ProgressReporter,
    start: number,
    end: number,
  ): ProgressReporter =>
  progress =>
    reportProgress(start + progress * (end - start));
