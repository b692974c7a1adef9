/** Receives the completed ratio, from 0 to 1. */
export type Progress = (progress: number) => void;

export const toChunks = <Item>(
  items: readonly Item[],
  size: number,
): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Pieces of work short enough for the screen to stay responsive between them. */
export const toBatches = <Item>(items: readonly Item[]): Item[][] =>
  toChunks(items, 50);

export const mapBatches = async <Item, Result>(
  items: readonly Item[],
  onProgress: Progress,
  step: (batch: Item[]) => Result | Promise<Result>,
): Promise<Result[]> => {
  const batches = toBatches(items);
  const results: Result[] = [];
  for (const batch of batches) {
    results.push(await step(batch));
    onProgress(results.length / batches.length);
  }
  return results;
};

const TASK_BUDGET_MS = 12;

/** Returns a function to await after each small step. It yields to the event loop once a task has used its budget. */
export const createYielder = (onYield?: () => void) => {
  let taskStart = Date.now();
  return async (): Promise<void> => {
    if (Date.now() - taskStart >= TASK_BUDGET_MS) {
      onYield?.();
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      taskStart = Date.now();
    }
  };
};
