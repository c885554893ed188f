import { getTableName } from 'drizzle-orm';
import PQueue from 'p-queue';

import { AdjustableClock, type TimedWork } from '../adjustable-clock';
import type { Change } from '../changes';
import { iso } from '../clock';
import type { Runtime } from '../runtime';
import { INSTALLATION_ID } from './job';
import { readDueTimes, takeLeases } from './leases';
import { runLease } from './run-lease';
import { jobs } from './tables';
import type { Worker } from './worker';

/** Commits and timers wake the runner; polling notices a clock that has moved. */
const POLL_MS = 1000;

/** Stores the first run of each recurring job that has none yet. */
export function planRecurringJobs(runtime: Runtime, workers: Worker[]) {
  return runtime.scopeOf(INSTALLATION_ID).write((tx) => {
    const rows = workers
      .filter((worker) => 'nextAfter' in worker)
      .map(({ job: { name }, nextAfter }) => ({
        name,
        key: name,
        dueAt: iso(nextAfter(Date.parse(tx.now))),
        delayedAt: tx.now,
      }));
    return tx.insertMany(jobs, rows, { onConflict: 'skip' });
  });
}

/** Runs this instance's share of the jobs as they fall due. */
export class Runner implements TimedWork {
  readonly #workers: Map<string, Worker>;
  readonly #checks = new PQueue({ concurrency: 1 });
  /** The takes and runs that are under way. */
  readonly #tasks = new PQueue();
  readonly #taking = new Set<string>();
  readonly #runs = new Set<AbortController>();
  #timer?: NodeJS.Timeout;
  #started = 0;
  #isStopped = false;

  constructor(
    private readonly runtime: Runtime,
    workers: Worker[],
  ) {
    this.#workers = new Map(workers.map((worker) => [worker.job.name, worker]));
    const { clock } = runtime.services;
    if (clock instanceof AdjustableClock) clock.timedWork.add(this);
    runtime.changes.on('change', this.#onChange);
    this.#wake();
  }

  async stop(): Promise<void> {
    const { clock } = this.runtime.services;
    if (clock instanceof AdjustableClock) clock.timedWork.delete(this);
    this.runtime.changes.off('change', this.#onChange);
    this.#isStopped = true;
    for (const run of this.#runs) run.abort();
    await this.#checks.onIdle();
    clearTimeout(this.#timer);
    await this.#tasks.onIdle();
  }

  async runDue(): Promise<boolean> {
    const ended = this.#started - this.#tasks.pending;
    await this.#checks.add(() => this.#check());
    await this.#tasks.onIdle();
    return this.#started > ended;
  }

  async nextDueAt(): Promise<number> {
    return Math.min(...(await this.#dueTimes()).map(({ dueAt }) => dueAt));
  }

  #dueTimes() {
    const { database, services } = this.runtime;
    return readDueTimes(database, this.#workers, services.clock.now());
  }

  readonly #onChange = ({ tables }: Change) => {
    if (tables.includes(getTableName(jobs))) this.#wake();
  };

  readonly #wake = () => {
    if (this.#checks.size > 0) return;
    this.#checks.add(() => this.#check()).catch(this.#report);
  };

  /** Starts what is due, and sets the timer for what is next. */
  async #check() {
    if (this.#isStopped) return;
    let waitMs = POLL_MS;
    try {
      for (const { orgId, worker, dueAt } of await this.#dueTimes()) {
        const leftMs = dueAt - this.runtime.services.clock.now();
        if (leftMs > 0) waitMs = Math.min(waitMs, leftMs);
        else this.#take(orgId, worker);
      }
    } finally {
      clearTimeout(this.#timer);
      this.#timer = setTimeout(this.#wake, waitMs);
    }
  }

  #take(orgId: string, worker: Worker) {
    const queue = `${orgId} ${worker.job.name}`;
    if (this.#taking.has(queue)) return;
    this.#taking.add(queue);
    this.#start(async () => {
      const scope = this.runtime.scopeOf(orgId);
      const leases = await scope
        .write((tx) => takeLeases(tx, worker))
        .finally(() => this.#taking.delete(queue));
      for (const lease of leases) {
        const stop = new AbortController();
        if (this.#isStopped) stop.abort();
        this.#runs.add(stop);
        this.#start(() =>
          runLease(this.runtime, scope, worker, lease, stop).finally(() =>
            this.#runs.delete(stop),
          ),
        );
      }
    });
  }

  /** After a failure it waits for the next poll, so an outage is no busy loop. */
  #start(task: () => Promise<void>) {
    this.#started += 1;
    this.#tasks.add(task).then(this.#wake, this.#report);
  }

  readonly #report = (err: unknown) => {
    this.runtime.services.log.error({ err }, 'Cannot run jobs');
  };
}
