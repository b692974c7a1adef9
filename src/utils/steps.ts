/** Takes the finished share, from 0 to 1. It may throw, to stop work that is no longer wanted. */
export type Progress = (share: number) => void;

export const chunksOf = <Item>(
  items: readonly Item[],
  size: number,
): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Pieces of work short enough for the screen to stay responsive between them. */
export const inBatches = <Item>(items: readonly Item[]): Item[][] =>
  chunksOf(items, 50);

export const inSteps = async <Item, Result>(
  items: readonly Item[],
  onProgress: Progress,
  step: (batch: Item[]) => Result | Promise<Result>,
): Promise<Result[]> => {
  const batches = inBatches(items);
  const results: Result[] = [];
  for (const batch of batches) {
    results.push(await step(batch));
    onProgress(results.length / batches.length);
  }
  return results;
};
