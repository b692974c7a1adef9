/** Runs jobs one after another, in the order given. A failed job doesn't stop the next. */
export const createQueue = () => {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
};

/** Like `createQueue`, but a call that finds a job waiting shares that job's result. */
export const createCoalescingQueue = <Result>() => {
  const runExclusive = createQueue();
  let isJobWaiting = false;
  let newestResult: Promise<Result>;
  return (job: () => Promise<Result>): Promise<Result> => {
    if (!isJobWaiting) {
      isJobWaiting = true;
      newestResult = runExclusive(() => {
        isJobWaiting = false;
        return job();
      });
    }
    return newestResult;
  };
};
