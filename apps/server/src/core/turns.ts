/** Runs tasks with the same key one after another, in the order of asking. */
export class Turns {
  readonly #lines = new Map<
    string,
    { last: Promise<unknown>; length: number }
  >();

  take<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const line = this.#lines.get(key) ?? { last: Promise.resolve(), length: 0 };
    this.#lines.set(key, line);
    const result = line.last.then(task);
    const leave = () => void (line.length -= 1);
    line.length += 1;
    line.last = result.then(leave, leave);
    return result;
  }

  /** The tasks that run or wait. */
  count(key: string): number {
    return this.#lines.get(key)?.length ?? 0;
  }
}
