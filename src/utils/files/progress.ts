import { createYielder, type Progress } from '../steps';

/** Await it after each small step of long work. */
export type ProgressReporter = (progress: number) => Promise<void>;

/** Calls `onProgress` and yields to the event loop, whenever a task has used its budget. */
export const createProgressReporter = (
  onProgress: Progress,
): ProgressReporter => {
  let latestProgress = 0;
  const yieldIfDue = createYielder(() => onProgress(latestProgress));
  return progress => {
    latestProgress = progress;
    return yieldIfDue();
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
