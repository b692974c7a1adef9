import { HttpError } from '../http/errors';

export type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Rejects with `model_unavailable`, without any I/O, while `maxTaskCount` tasks are in flight. */
export const createConcurrencyLimit = (maxTaskCount: number): RunTask => {
  let taskCount = 0;
  return async task => {
    if (taskCount >= maxTaskCount) {
      throw new HttpError('model_unavailable');
    }
    taskCount++;
    try {
      return await task();
    } finally {
      taskCount--;
    }
  };
};
