import { startTransition, useEffect, useState } from 'react';
import type { Progress } from '../utils/steps';

interface Loaded<Value> {
  status: 'loading' | 'done' | 'failed';
  /** The previous value stays until the next is ready. */
  value?: Value;
  progress: number;
}

export type Load<Value> = (
  onProgress: Progress,
  showEarly: (value: Value) => void,
) => Promise<Value>;

/** Runs `load` whenever it or `revision` changes, and drops the results of earlier runs. Memoise it. */
export const useLoaded = <Value>(load: Load<Value>, revision = 0) => {
  const [loaded, setLoaded] = useState<Loaded<Value>>({
    status: 'loading',
    progress: 0,
  });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let isWanted = true;
    const update = (change: Partial<Loaded<Value>>) =>
      isWanted &&
      startTransition(() => setLoaded(last => ({ ...last, ...change })));
    const onProgress: Progress = progress => {
      if (!isWanted) {
        throw new Error('No longer wanted');
      }
      update({ status: 'loading', progress });
    };

    onProgress(0);
    load(onProgress, value => update({ value })).then(
      value => update({ status: 'done', value }),
      () => update({ status: 'failed', value: undefined }),
    );
    return () => {
      isWanted = false;
    };
  }, [load, revision, tries]);

  return { ...loaded, retry: () => setTries(tries + 1) };
};
