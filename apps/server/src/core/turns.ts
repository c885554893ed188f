/** Runs tasks with the same key one after another, in the order of asking. */
export class Turns {
  readonly #last = new Map<string, Promise<unknown>>();

  take<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = Promise.resolve(this.#last.get(key)).then(task);
    const forget = () => {
      if (this.#last.get(key) === over) this.#last.delete(key);
    };
    const over = result.then(forget, forget);
    this.#last.set(key, over);
    return result;
  }
}
