import PQueue from 'p-queue';

/** Runs tasks with the same key one at a time, the highest priority first. */
export class KeyedQueue {
  readonly #queues = new Map<string, PQueue>();

  add<Result>(key: string, task: () => Promise<Result>, priority = 0) {
    let queue = this.#queues.get(key);
    if (!queue) {
      queue = new PQueue({ concurrency: 1 });
      queue.on('idle', () => this.#queues.delete(key));
      this.#queues.set(key, queue);
    }
    return queue.add(task, { priority });
  }
}
