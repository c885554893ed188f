import { mediaApi } from '@fault-tracker/contract';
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

interface Setback {
  failure: Failure;
  count: number;
  /** Set while the write rests before its next try. */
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
  onSetbacks(setbacks: ReadonlyMap<string, Failure>): void;
}

/** Moves each ready write on by one step at a time: a photo, or the write. */
export class Sender {
  private readonly running = new Map<string, Slot>();
  private readonly setbacks = new Map<string, Setback>();
  private stopped = false;

  constructor(private readonly parts: SenderParts) {}

  /** Whether several calls are under way, as when a backlog is being sent. */
  get isBusy() {
    return this.running.size > 1;
  }

  /** Starts whatever can go now. */
  wake() {
    if (this.stopped || this.parts.isOffline()) return;
    const free = { ...SLOTS };
    for (const slot of this.running.values()) free[slot] -= 1;

    for (const write of readyWrites(this.parts.store.writes)) {
      const { id } = write;
      if (this.running.has(id) || this.setbacks.get(id)?.timer) continue;
      const photo = this.nextPhoto(write);
      const slot = photo ? 'upload' : alarmIdOf(write) ? 'alarm' : 'other';
      if (free[slot] <= 0) continue;
      free[slot] -= 1;
      this.running.set(id, slot);
      void this.step(write, photo);
    }
  }

  /** Ends every rest, as when the network is back or the user asks. */
  hurry() {
    this.endRests();
    this.wake();
  }

  stop() {
    this.stopped = true;
    this.endRests();
  }

  private endRests() {
    for (const setback of this.setbacks.values()) {
      clearTimeout(setback.timer);
      setback.timer = undefined;
    }
  }

  private nextPhoto({ command }: QueuedWrite) {
    return photosOf(command).find((photo) => !this.parts.photos.urlOf(photo));
  }

  private async step(write: QueuedWrite, photo: string | undefined) {
    const done = await (photo
      ? this.upload(write, photo)
      : this.send(write.id));
    this.running.delete(write.id);
    if (this.stopped) return;
    if (done.isErr()) this.rest(write.id, done.error);
    else if (this.setbacks.delete(write.id)) this.reportSetbacks();
    this.wake();
  }

  private async upload(write: QueuedWrite, photo: string): Outcome<void> {
    const { api, photos, settlement, store } = this.parts;
    const file = await photos.file(photo);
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

  private async send(id: string): Outcome<void> {
    const { api, clock, photos, settlement } = this.parts;
    const sealed = await this.seal(id);
    if (sealed.isErr()) return err(sealed.error);
    const write = sealed.value;
    if (!write) return ok();

    const { endpoint, request, toReply } = requestOf(
      write,
      photosOf(write.command).flatMap((photo) => photos.urlOf(photo) ?? []),
      new Date(clock.steadyNow()).toISOString(),
    );
    const answer = await api.call(endpoint, request as never, {
      idempotencyKey: id,
    });
    if (this.stopped) return ok();
    if (answer.isOk()) return settlement.accept(write, toReply(answer.value));
    return isTemporary(answer.error)
      ? err(answer.error)
      : settlement.refuse(write, answer.error);
  }

  /** Records that the write is going out, after which no edit merges into it. */
  private seal(id: string): Outcome<QueuedWrite | null> {
    const { store } = this.parts;
    return store.transactInFlight(async () => {
      const write = await store.reread(id);
      if (!write || write.refusal || this.nextPhoto(write)) return ok(null);
      if (write.attempted) return ok(write);
      const sealed = { ...write, attempted: true };
      const stored = await store.put(sealed);
      // Only entries merge, so a full disk need not hold up anything else.
      return entryIdOf(write) ? stored.map(() => sealed) : ok(sealed);
    });
  }

  private rest(id: string, failure: Failure) {
    const { timing } = this.parts;
    const count = (this.setbacks.get(id)?.count ?? 0) + 1;
    const setback: Setback = { failure, count };
    setback.timer = setTimeout(
      () => {
        setback.timer = undefined;
        this.wake();
      },
      backoff(timing, count, isUnreachable(failure) ? timing.probe : undefined),
    );
    this.setbacks.set(id, setback);
    this.reportSetbacks();
  }

  private reportSetbacks() {
    this.parts.onSetbacks(
      new Map([...this.setbacks].map(([id, { failure }]) => [id, failure])),
    );
  }
}
