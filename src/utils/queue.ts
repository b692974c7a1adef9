/** Runs jobs one after another, in the order given. A failed job doesn't stop the next. */
export const createQueue = () => {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
};

export type Queue = ReturnType<typeof createQueue>;
