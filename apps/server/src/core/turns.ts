/** Runs tasks with the same key one after another, in the order of asking. */
export class Turns {
  readonly #last = new Map<string, Promise<unknown>>();

  take<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = Promise.resolve(this.#last.get(key)).then(task);
    this.#last.set(
      key,
      result.then(
        () => undefined,
        () => undefined,
      ),
    );
    return result;
  }
}
