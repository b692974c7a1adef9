import { useEffect, useState } from 'react';
import type { Progress } from '../utils/steps';
import { throttleProgress } from '../utils/throttleProgress';

interface Loaded<Value> {
  status: 'loading' | 'done' | 'failed';
  /** The previous value stays until the next is ready. */
  value?: Value;
  progress: number;
}

export type Load<Value> = (onProgress: Progress) => Promise<Value>;

/** Runs `load` whenever it or `revision` changes, and ignores the results of earlier runs. Memoise it. */
export const useLoaded = <Value>(load: Load<Value>, revision = 0) => {
  const [loaded, setLoaded] = useState<Loaded<Value>>({
    status: 'loading',
    progress: 0,
  });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const updateState = (change: Partial<Loaded<Value>>) => {
      if (isCurrent) {
        setLoaded(previous => ({ ...previous, ...change }));
      }
    };
    updateState({ status: 'loading', progress: 0 });
    load(throttleProgress(progress => updateState({ progress }))).then(
      value => updateState({ status: 'done', value }),
      () => updateState({ status: 'failed', value: undefined }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt, load, revision]);

  return { ...loaded, retry: () => setAttempt(attempt + 1) };
};
