type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another, so that a slow write never lands on top of a later one. */
export function createInTurn(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
