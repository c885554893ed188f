/** Runs tasks with the same key one after another, in the order of asking. */
export class Turns {
  readonly #lines = new Map<
    string,
    { last: Promise<unknown>; length: number }
  >();

  /** With `rest`, the next task waits for that too; it is told this one's time. */
  take<Result>(
    key: string,
    task: () => Promise<Result>,
    rest?: (taskMs: number) => Promise<void>,
  ): Promise<Result> {
    const line = this.#lines.get(key) ?? { last: Promise.resolve(), length: 0 };
    this.#lines.set(key, line);
    let start = 0;
    const result = line.last.then(() => {
      start = performance.now();
      return task();
    });
    const leave = () => {
      line.length -= 1;
      return rest?.(performance.now() - start);
    };
    line.length += 1;
    line.last = result.then(leave, leave);
    return result;
  }

  /** The tasks that run or wait. */
  count(key: string): number {
    return this.#lines.get(key)?.length ?? 0;
  }
}
