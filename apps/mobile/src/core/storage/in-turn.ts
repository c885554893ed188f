export type InTurn = <Value>(work: () => Promise<Value>) => Promise<Value>;

/** Runs pieces of work one after another, in the order they were given. */
export function createInTurn(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
