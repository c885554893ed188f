import {
  accountsApi,
  MAX_BATCH_WRITES,
  mediaApi,
} from '@fault-tracker/contract';
import { err, ok } from 'neverthrow';

import {
  type Failure,
  isTemporary,
  isUnreachable,
  type Outcome,
} from '../../failures';
import type { Api } from '../../http';
import type { PhotoStore } from '../../media/photo-store';
import type { Clock } from '../../time/clock';
import { backoff, type Timing } from '../../timing';
import { photosOf } from './commands';
import { deliver } from './delivery';
import type { QueueStore } from './queue-store';
import {
  alarmIdOf,
  entryIdOf,
  type QueuedWrite,
  readyWrites,
} from './queued-write';
import { requestOf } from './requests';
import type { Settlement } from './settlement';

/** Calls at once. Each kind has its own, so none can starve another. */
const SLOTS = { alarm: 4, other: 4, upload: 1 };
type Slot = keyof typeof SLOTS;

interface SendFailure {
  failure: Failure;
  count: number;
  /** Set while the write waits for its next try. */
  timer?: ReturnType<typeof setTimeout>;
}

interface SenderParts {
  api: Api;
  store: QueueStore;
  settlement: Settlement;
  photos: PhotoStore;
  clock: Clock;
  timing: Timing;
  isOffline(): boolean;
  /** Told why each write that is still waiting failed last. */
  onSendFailures(sendFailures: ReadonlyMap<string, Failure>): void;
}

/** Moves each ready write on by one step at a time: a photo, or the write. */
export class Sender {
  private readonly running = new Set<string>();
  private readonly calls = new Set<Promise<void>>();
  private readonly free = { ...SLOTS };
  private readonly sendFailures = new Map<string, SendFailure>();
  private stopped = false;

  constructor(private readonly parts: SenderParts) {}

  /** Whether several writes are under way, as when a backlog is being sent. */
  get isBusy() {
    return this.running.size > 1;
  }

  /** Starts whatever can go now. */
  wake() {
    if (this.stopped || this.parts.isOffline()) return;
    const ready = readyWrites(this.parts.store.writes).filter(
      ({ id }) => !this.running.has(id) && !this.sendFailures.get(id)?.timer,
    );
    for (const slot of Object.keys(SLOTS) as Slot[]) {
      const waiting = ready.filter((write) => this.slotOf(write) === slot);
      while (waiting.length > 0 && this.free[slot] > 0) {
        const group = waiting.splice(0, this.groupSize(slot, waiting));
        const call = this.run(slot, group).finally(() =>
          this.calls.delete(call),
        );
        this.calls.add(call);
      }
    }
  }

  /** Ends every wait for a retry, as when the network is back or the user asks. */
  retryNow() {
    this.cancelRetryWaits();
    this.wake();
  }

  /** Resolves when nothing is under way, and nothing more can start yet. */
  async idle() {
    while (this.calls.size > 0) await Promise.all(this.calls);
  }

  stop() {
    this.stopped = true;
    this.cancelRetryWaits();
  }

  private cancelRetryWaits() {
    for (const sendFailure of this.sendFailures.values()) {
      clearTimeout(sendFailure.timer);
      sendFailure.timer = undefined;
    }
  }

  private nextPhoto({ command }: QueuedWrite) {
    return photosOf(command).find((photo) => !this.parts.photos.urlOf(photo));
  }

  private slotOf(write: QueuedWrite): Slot {
    if (this.nextPhoto(write)) return 'upload';
    return alarmIdOf(write) ? 'alarm' : 'other';
  }

  /**
   * More writes than free slots share calls. One that has failed goes alone:
   * a weak signal may carry no more.
   */
  private groupSize(slot: Slot, waiting: QueuedWrite[]) {
    if (slot === 'upload') return 1;
    const share = Math.ceil(waiting.length / this.free[slot]);
    const group = waiting.slice(0, Math.min(share, MAX_BATCH_WRITES));
    const failed = group.findIndex(({ id }) => this.sendFailures.has(id));
    return failed === -1 ? group.length : Math.max(1, failed);
  }

  private async run(slot: Slot, writes: QueuedWrite[]) {
    const ids = writes.map(({ id }) => id);
    this.free[slot] -= 1;
    for (const id of ids) this.running.add(id);
    const results = await (slot === 'upload'
      ? Promise.all(writes.map((write) => this.upload(write)))
      : this.send(ids));
    this.free[slot] += 1;
    for (const id of ids) this.running.delete(id);
    if (this.stopped) return;

    ids.forEach((id, place) => {
      const done = results[place];
      if (done?.isErr()) this.scheduleRetry(id, done.error);
      else if (this.sendFailures.delete(id)) this.reportSendFailures();
    });
    this.wake();
  }

  private async upload(write: QueuedWrite): Outcome<void> {
    const { api, photos, settlement, store } = this.parts;
    const photo = this.nextPhoto(write);
    if (!photo) return ok();
    const file = await photos.file(photo);
    // A photo takes the open connection and fills a weak link. This opens a
    // second one first, or the next close would have to queue twice.
    void api.call(accountsApi.me, {});
    const uploaded = file.isOk()
      ? await api.call(
          mediaApi.upload,
          {},
          { file: file.value, idempotencyKey: photo },
        )
      : err(file.error);
    if (uploaded.isOk()) {
      return ok(await photos.rememberUpload(photo, uploaded.value.url));
    }
    if (this.stopped || isTemporary(uploaded.error)) return err(uploaded.error);
    // An edit may have taken the photo out meanwhile.
    const latest = store.get(write.id);
    if (!latest || !photosOf(latest.command).includes(photo)) return ok();
    return settlement.refuse(latest, uploaded.error, photo);
  }

  private async send(ids: string[]) {
    const { api, settlement } = this.parts;
    const marked = await Promise.all(ids.map((id) => this.markAttempted(id)));
    const outgoing = marked.map((attempted) =>
      attempted.map((write) => write && this.prepare(write)),
    );
    const answerTo = deliver(
      api,
      outgoing.flatMap((one) => one.unwrapOr(null) ?? []),
    );

    return Promise.all(
      outgoing.map(async (one): Outcome<void> => {
        if (one.isErr()) return err(one.error);
        if (!one.value) return ok();
        const { write, toReply } = one.value;
        const answer = await answerTo(one.value);
        if (this.stopped) return ok();
        if (answer.isOk())
          return settlement.accept(write, toReply(answer.value));
        return isTemporary(answer.error)
          ? err(answer.error)
          : settlement.refuse(write, answer.error);
      }),
    );
  }

  private prepare(write: QueuedWrite) {
    const { clock, photos } = this.parts;
    const request = requestOf(
      write,
      photosOf(write.command).flatMap((photo) => photos.urlOf(photo) ?? []),
      new Date(clock.steadyNow()).toISOString(),
    );
    return { ...request, write, idempotencyKey: write.id };
  }

  /** Records that the write is going out, after which no edit merges into it. */
  private markAttempted(id: string): Outcome<QueuedWrite | null> {
    const { store } = this.parts;
    return store.transact(async () => {
      const write = await store.reread(id);
      if (!write || write.refusal || this.nextPhoto(write)) return ok(null);
      if (write.attempted) return ok(write);
      const attempted = { ...write, attempted: true };
      const stored = await store.put(attempted);
      // Only entries merge, so a full disk need not hold up anything else.
      return entryIdOf(write) ? stored.map(() => attempted) : ok(attempted);
    });
  }

  private scheduleRetry(id: string, failure: Failure) {
    const { timing } = this.parts;
    const count = (this.sendFailures.get(id)?.count ?? 0) + 1;
    const sendFailure: SendFailure = { failure, count };
    sendFailure.timer = setTimeout(
      () => {
        sendFailure.timer = undefined;
        this.wake();
      },
      backoff(timing, count, isUnreachable(failure) ? timing.probe : undefined),
    );
    this.sendFailures.set(id, sendFailure);
    this.reportSendFailures();
  }

  private reportSendFailures() {
    this.parts.onSendFailures(
      new Map([...this.sendFailures].map(([id, { failure }]) => [id, failure])),
    );
  }
}
