export class QueueFullError extends Error {}

/** Runs `concurrency` tasks at a time, lets `capacity` more wait in order, and refuses the rest at once. */
export const createQueue = (concurrency: number, capacity: number) => {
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
      } else if (waiting.size < capacity) {
        waiting.add(start);
        signal.addEventListener('abort', leave, { once: true });
      } else {
        reject(new QueueFullError());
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
