export const sleep = (ms: number): Promise<void> => new Promise((wake) => setTimeout(wake, ms));

/** For long work that never waits by itself: once `isOver`, `pause` gives the screen its turn. */
export function createTimeSlice(ms: number) {
  let startedAt = Date.now();
  return {
    isOver: () => Date.now() - startedAt > ms,
    async pause() {
      await sleep(0);
      startedAt = Date.now();
    },
  };
}

/** Whether `work` succeeds within the time. It goes on either way. */
export function finishesWithin(ms: number, work: Promise<unknown>): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(false), ms);
    work.then(() => resolve(true), reject).finally(() => clearTimeout(timer));
  });
}

/** Gives a function that runs each piece of work after the one before it has ended. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
