import { type Clock, systemClock } from './clock';

/** One instance's timed work. */
export interface TimedWork {
  /** Runs what is due, and resolves to whether anything ran. */
  runDue(): Promise<boolean>;
  /** When the next work is due, or Infinity. */
  nextDueAt(): Promise<number>;
}

/**
 * The clock of tests and of the demo. It keeps ticking, at an offset from the
 * system's. Several instances may share one.
 */
export class AdjustableClock implements Clock {
  /** The instances that use this clock add their jobs here. */
  readonly timedWork = new Set<TimedWork>();
  #offsetMs = 0;

  now(): number {
    return systemClock.now() + this.#offsetMs;
  }

  /** Lets time pass: each job runs at its own time, and has ended on return. */
  async advance(ms: number): Promise<void> {
    const finalOffsetMs = this.#offsetMs + ms;
    await this.settle();
    while (this.#offsetMs < finalOffsetMs) {
      const times = await Promise.all(
        [...this.timedWork].map((work) => work.nextDueAt()),
      );
      const untilNextMs = Math.max(0, Math.min(...times) - this.now());
      await this.#move(Math.min(untilNextMs, finalOffsetMs - this.#offsetMs));
    }
  }

  /** Moves the clock at once, forward or back, and runs what is then due. */
  async jump(ms: number): Promise<void> {
    // A job that is running would lose its lease.
    await this.settle();
    await this.#move(ms);
  }

  /** Jumps to a time. */
  set(time: string | number): Promise<void> {
    return this.jump(new Date(time).getTime() - this.now());
  }

  /** Resolves once no job is due or running on any of the instances. */
  async settle(): Promise<void> {
    let ran;
    do {
      ran = await Promise.all([...this.timedWork].map((work) => work.runDue()));
    } while (ran.includes(true));
  }

  #move(ms: number) {
    this.#offsetMs += ms;
    return this.settle();
  }
}
