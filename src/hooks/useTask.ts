import { useRef, useState } from 'react';
import type { Progress } from '../utils/steps';
import { throttleProgress } from '../utils/throttleProgress';

interface TaskState {
  isBusy: boolean;
  /** Above 0 only while long work reports its progress. */
  progress: number;
  error?: unknown;
}

const IDLE: TaskState = { isBusy: false, progress: 0 };

/** Runs one piece of work at a time, so that a double tap does nothing, and keeps its error. */
export const useTask = () => {
  const isRunning = useRef(false);
  const [state, setState] = useState(IDLE);

  const run = async (
    work: (onProgress: Progress) => Promise<unknown>,
  ): Promise<void> => {
    if (isRunning.current) {
      return;
    }
    const onProgress: Progress = progress =>
      setState({ isBusy: true, progress });
    isRunning.current = true;
    onProgress(0);
    try {
      await work(throttleProgress(onProgress));
      setState(IDLE);
    } catch (error) {
      setState({ ...IDLE, error });
    }
    isRunning.current = false;
  };

  return { ...state, hasFailed: 'error' in state, run };
};
