import type { Outcome } from '../failures';
import { backoff, type Timing } from '../timing';

/** Saves the cache a moment after a change, and less often while that fails. */
export class CacheSchedule {
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly timing: Timing,
    private readonly save: () => Outcome<void>,
  ) {}

  soon() {
    if (this.stopped || this.timer) return;
    const wait = this.failures > 0 ? backoff(this.timing, this.failures) : 0;
    this.timer = setTimeout(
      () => void this.now(),
      this.timing.cacheSave + wait,
    );
  }

  async now() {
    clearTimeout(this.timer);
    this.timer = undefined;
    const saved = await this.save();
    this.failures = saved.isOk() ? 0 : this.failures + 1;
  }

  stop() {
    this.stopped = true;
    clearTimeout(this.timer);
  }
}
