/** FIFO queue that runs `concurrency` tasks at a time. The caller bounds its length. */
export const createQueue = (concurrency: number) => {
  const waiting = new Set<() => void>();
  let running = 0;

  const enter = (signal: AbortSignal) =>
    new Promise<void>((resolve, reject) => {
      signal.throwIfAborted();
      const leave = () => {
        waiting.delete(start);
        reject(signal.reason);
      };
      const start = () => {
        waiting.delete(start);
        signal.removeEventListener('abort', leave);
        running++;
        resolve();
      };
      if (running < concurrency) {
        start();
      } else {
        waiting.add(start);
        signal.addEventListener('abort', leave, { once: true });
      }
    });

  return async <Result>(
    task: () => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> => {
    await enter(signal);
    try {
      return await task();
    } finally {
      running--;
      const [next] = waiting;
      next?.();
    }
  };
};
