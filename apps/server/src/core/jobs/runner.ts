import type { Change } from '../changes';
import type { Runtime } from '../runtime';
import type { Worker } from './worker';

/** Commits wake a runner; polling finds retries and scheduled jobs. */
const POLL_MS = 1000;

/**
 * Feeds one worker. pg-boss's own loop runs one batch at a time, sleeps after
 * a full one, and leaves a rejection unhandled when the database restarts.
 */
export class Runner {
  readonly #runs = new Set<Promise<void>>();
  readonly #stop = new AbortController();
  readonly #poll: NodeJS.Timeout;
  #fetching?: Promise<void>;
  #mayHaveJobs = false;

  constructor(
    private readonly runtime: Runtime,
    private readonly worker: Worker,
  ) {
    this.#poll = setInterval(this.#wake, worker.schedule ? 30_000 : POLL_MS);
    runtime.changes.on('change', this.#onChange);
    this.#wake();
  }

  async stop(): Promise<void> {
    this.#stop.abort();
    clearInterval(this.#poll);
    this.runtime.changes.off('change', this.#onChange);
    await this.#fetching;
    await Promise.all(this.#runs);
  }

  readonly #onChange = ({ jobs }: Change) => {
    const [, delayMs] =
      jobs.find(([name]) => name === this.worker.job.name) ?? [];
    if (delayMs !== undefined)
      setTimeout(this.#wake, delayMs && delayMs + 2).unref();
  };

  readonly #wake = () => {
    this.#mayHaveJobs = true;
    this.#fetchIfFree();
  };

  #fetchIfFree() {
    const busy = this.#fetching || this.#runs.size >= this.worker.concurrency;
    if (busy || !this.#mayHaveJobs || this.#stop.signal.aborted) return;
    this.#mayHaveJobs = false;
    this.#fetching = this.#fetch().finally(() => {
      this.#fetching = undefined;
      // Embedded queries never yield, so a backlog would starve requests.
      setImmediate(() => this.#fetchIfFree());
    });
  }

  async #fetch() {
    const { job, batchSize } = this.worker;
    const taken = await this.runtime.queue.take(job, batchSize);
    if (taken.length === batchSize) this.#mayHaveJobs = true;

    for (const orgId of new Set(taken.map(({ data }) => data?.orgId))) {
      const own = taken.filter(({ data }) => data?.orgId === orgId);
      const ids = own.map(({ id }) => id);
      const run = this.#run(
        orgId,
        own.map(({ data }) => data?.data),
      )
        .then(
          () => this.runtime.queue.finish(job, ids),
          (error: unknown) => {
            this.#report(error);
            return this.runtime.queue.fail(job, ids);
          },
        )
        .catch((error: unknown) => this.#report(error))
        .finally(() => {
          this.#runs.delete(run);
          setImmediate(() => this.#fetchIfFree());
        });
      this.#runs.add(run);
    }
  }

  async #run(onlyOrgId: string | undefined, items: unknown[]) {
    const { services, scopeOf, organisationIds } = this.runtime;
    for (const orgId of onlyOrgId ? [onlyOrgId] : await organisationIds()) {
      const { signal } = this.#stop;
      await this.worker.run(
        { ...services, scope: scopeOf(orgId), signal },
        items,
      );
    }
  }

  #report(err: unknown) {
    const job = this.worker.job.name;
    this.runtime.services.log.error({ err, job }, 'Job failed');
  }
}
