import {
  accountsApi,
  type Alarm,
  syncApi,
  type SyncPage,
} from '@fault-tracker/contract';
import { err, ok } from 'neverthrow';

import type { Failure, Outcome } from '../failures';
import { backoff, type Timing } from '../timing';
import type { Link } from './link';

interface PullerParts {
  link: Link;
  timing: Timing;
  cursor(): string | null;
  isLive(): boolean;
  /** A read that the user is waiting for, which a page would hold up. */
  urgentRead(): Promise<unknown> | undefined;
  applyPage(page: SyncPage): void;
  /** Shows a fresh start's alarms at once, since on a weak signal it takes long. */
  showAlarms(alarms: Alarm[]): void;
  /** These pages are everything: the replica starts anew from them. */
  replaceWith(pages: SyncPage[]): void;
  onFinished(failure: Failure | null): void;
}

/** Fetches changes, one round at a time, and keeps looking when it cannot. */
export class Puller {
  private running?: Outcome<void>;
  private next?: Outcome<void>;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isDueSoon = false;
  private stopped = false;
  /** After a reset, the old data stays on screen until the new is complete. */
  private freshStart?: SyncPage[];

  constructor(private readonly parts: PullerParts) {}

  /** Resolves with a round that began after this call. */
  pull(): Outcome<void> {
    if (!this.running) return this.begin();
    return (this.next ??= this.running.then(async (last) => {
      if (last.isOk()) await pause(this.parts.timing.pullGap);
      this.next = undefined;
      return this.running ?? this.begin();
    }));
  }

  /** As `pull`, and with the short waits of a first failure again. */
  pullNow(): Outcome<void> {
    this.failures = 0;
    return this.pull();
  }

  /** Has a round run shortly, unless one is already due. */
  soon() {
    if (this.isDueSoon || this.failures > 0) return;
    this.isDueSoon = true;
    this.schedule(this.parts.timing.firstRetry);
  }

  /** Has the next round fetch everything, whatever the replica holds. */
  startAnew() {
    this.freshStart = [];
  }

  stop() {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private begin(): Outcome<void> {
    clearTimeout(this.timer);
    this.isDueSoon = false;
    return (this.running = this.round().then((result) => {
      this.running = undefined;
      if (this.stopped) return result;
      const { timing, isLive, onFinished } = this.parts;
      this.failures = result.isOk() ? 0 : this.failures + 1;
      const poll = isLive() ? timing.livePoll : timing.poll;
      const retry = backoff(timing, this.failures, timing.probe);
      if (!this.isDueSoon) this.schedule(result.isOk() ? poll : retry);
      onFinished(result.isOk() ? null : result.error);
      return result;
    }));
  }

  private schedule(wait: number) {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => void this.pull(), wait);
  }

  private async round(): Outcome<void> {
    const { link } = this.parts;
    if (link.connection === 'offline') {
      // The smallest call first: its answer frees the queue, even on a signal
      // too weak for a page of changes.
      const probe = await link.call(accountsApi.me, {});
      if (probe.isErr()) return err(probe.error);
    }
    for (;;) {
      const cursor = this.freshStart
        ? (this.freshStart.at(-1)?.cursor ?? null)
        : this.parts.cursor();
      const page = await link.call(
        syncApi.changes,
        { query: { cursor: cursor ?? undefined } },
        { isLarge: true, waitFor: this.parts.urgentRead },
      );
      if (page.isErr()) return err(page.error);
      if (this.stopped) return ok();
      this.take(page.value, cursor !== null);
      if (!page.value.hasMore) return ok();
    }
  }

  private take(page: SyncPage, hadCursor: boolean) {
    if (page.reset && hadCursor) this.freshStart = [];
    if (!this.freshStart) return this.parts.applyPage(page);
    this.freshStart.push(page);
    if (page.hasMore) return this.parts.showAlarms(page.alarms);
    this.parts.replaceWith(this.freshStart);
    this.freshStart = undefined;
  }
}

const pause = (ms: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, ms));
