import { useRef, useState } from 'react';

/** Runs one piece of work at a time, so that a double tap does nothing, and keeps its error. */
export const useTask = () => {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; error?: unknown }>({
    isBusy: false,
  });

  const run = async (work: () => Promise<unknown>): Promise<void> => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await work();
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, error });
    }
    isRunning.current = false;
  };

  return { ...state, hasFailed: 'error' in state, run };
};
