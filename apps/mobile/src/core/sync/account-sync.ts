import {
  accountsApi,
  type Alarm,
  alarmsApi,
  API_VERSION,
  type SyncPage,
} from '@fault-tracker/contract';
import { throttle } from 'es-toolkit/function/throttle';
import { ok } from 'neverthrow';

import type { Failure, Outcome } from '../failures';
import type { PhotoStore } from '../media/photo-store';
import type { CorePorts, Unsubscribe } from '../ports/types';
import type { SignedIn } from '../session/session-service';
import type { PriorityWriter } from '../storage/priority-writer';
import type { Clock } from '../time/clock';
import type { Timing } from '../timing';
import { CacheSchedule } from './cache-schedule';
import { Link } from './link';
import { LiveUpdates } from './live-updates';
import { Puller } from './puller';
import type { Command } from './queue/commands';
import { QueueStore } from './queue/queue-store';
import { isWaiting, relatedAlarmIdOf } from './queue/queued-write';
import type { Remedy } from './queue/remedies';
import type { Reply } from './queue/requests';
import { Sender } from './queue/sender';
import { Settlement } from './queue/settlement';
import { WriteQueue } from './queue/write-queue';
import { ReplicaCache } from './replica/cache';
import { prune } from './replica/prune';
import { Replica } from './replica/replica';
import { Projection } from './view/projection';
import { remediesIn } from './view/selectors';
import type { Connection, View, ViewStore } from './view/view-store';

export interface SyncParts {
  ports: CorePorts;
  timing: Timing;
  write: PriorityWriter;
  clock: Clock;
  photos: PhotoStore;
}

/** One signed-in user's replica and queue, and the loops that move them. */
export class AccountSync {
  readonly link: Link;
  readonly queue: WriteQueue;

  private readonly store: QueueStore;
  private readonly sender: Sender;
  private readonly puller: Puller;
  private readonly live: LiveUpdates;
  private readonly cache: ReplicaCache;
  private readonly saves: CacheSchedule;
  /** Fetched one by one to be shown, and so not to be pruned. */
  private readonly fetchedAlarms = new Set<string>();
  private lastAlarmFetch?: Promise<unknown>;
  private projection: Projection;
  /** Set between `open` and `close`. */
  private listeners?: Unsubscribe[];

  constructor(
    private readonly signedIn: SignedIn,
    private readonly parts: SyncParts,
    private readonly view: ViewStore,
  ) {
    const { ports, timing, write, clock, photos } = parts;
    const { account, user, api } = signedIn;
    this.projection = new Projection(new Replica(user));
    this.cache = new ReplicaCache(account, ports);
    this.saves = new CacheSchedule(timing, () => this.save());
    this.link = new Link(
      api,
      (state) => this.connectionChanged(state),
      () => this.puller.soon(),
    );
    const showProgress = throttle(() => this.publish(), timing.progressGap);
    this.store = new QueueStore(account, ports, write, showProgress);
    this.queue = new WriteQueue(this.store, clock, photos, ports, (id) =>
      this.replica.logbook.get(id),
    );
    this.sender = new Sender({
      ...parts,
      api: this.link,
      store: this.store,
      settlement: new Settlement(
        this.store,
        (reply) => this.applyReply(reply),
        ports.describeLostClose,
      ),
      isOffline: () => this.link.connection === 'offline',
      onSendFailures: (sendFailures) => this.show({ sendFailures }),
    });
    this.puller = new Puller({
      link: this.link,
      timing,
      cursor: () => this.nextCursor(),
      isLive: () => this.live.isLive,
      urgentRead: () => this.lastAlarmFetch,
      applyPage: (page) => this.applyPages(this.replica, [page]),
      showAlarms: (alarms) => this.showAlarms(alarms),
      replaceWith: (pages) =>
        this.applyPages(new Replica(this.replica.reference.user), pages),
      onFinished: (failure) => this.pullFinished(failure),
    });
    // While writes are going out, most news is only their own echo.
    this.live = new LiveUpdates(signedIn, ports.liveSocket, timing, () =>
      this.sender.isBusy ? this.puller.soon() : void this.puller.pull(),
    );
  }

  private get replica() {
    return this.projection.replica;
  }

  async open(): Outcome<void> {
    const { ports, clock, photos } = this.parts;
    const [replica, loaded] = await Promise.all([
      this.cache.load(this.signedIn.user),
      this.store.transact(() => this.store.loadAll()),
      photos.loadUploads().catch(() => undefined),
      clock.load(),
    ]);
    if (loaded.isErr()) return loaded;
    this.projection = new Projection(replica);
    // An app of another version skipped what it did not know.
    if (replica.progress.apiVersion !== API_VERSION) this.puller.startAnew();
    this.listeners = [];
    this.publish();
    this.listeners.push(
      ports.connectivity.onChange((connected) => {
        this.link.hint(connected);
        if (!connected) return;
        this.resume();
        if (!ports.foreground.isActive()) void this.sendQueue();
      }),
      ports.foreground.onChange((active) =>
        active ? this.resume() : this.leave(),
      ),
      ports.tabs.onNews((news) => news === 'queue' && void this.followTab()),
    );
    this.sender.wake();
    void this.syncNow();
    const { rows } = replica.assets;
    void rows.readGradually().then(() => rows.isDamaged && this.puller.soon());
    photos.sweep().catch(() => undefined);
    return ok();
  }

  async close({ forget }: { forget: boolean }) {
    for (const stop of this.listeners ?? []) stop();
    this.listeners = undefined;
    for (const loop of [this.sender, this.puller, this.saves]) loop.stop();
    this.live.disconnect();
    this.link.close();
    if (!forget) return;
    await this.cache.erase();
    await this.dropSettled(this.store.settledIds());
  }

  async syncNow(): Outcome<void> {
    this.show({ isSyncing: true });
    this.sender.retryNow();
    const result = await this.puller.pullNow();
    this.show({ isSyncing: false });
    return result;
  }

  /** Uses no timer, since Android stops those when the app is left. */
  async sendQueue() {
    if (
      this.link.connection === 'offline' &&
      this.store.writes.some(isWaiting)
    ) {
      await this.link.call(accountsApi.me, {});
    }
    this.sender.retryNow();
    await this.sender.idle();
    this.publish();
    if (this.listeners) await this.saves.now();
  }

  async enqueue(
    command: Command,
    id: string,
    replaces?: string,
  ): Outcome<string> {
    const added = await this.queue.add(command, id, replaces);
    this.publish();
    this.sender.wake();
    return added.map(() => id);
  }

  async retry(id: string, kind?: Remedy['kind']): Outcome<void> {
    const write = this.store.get(id);
    const remedies = write ? remediesIn(this.view.getState(), write) : [];
    return this.requeue(
      id,
      remedies.find((one) => !kind || one.kind === kind),
    );
  }

  moveReport(id: string, assetId: string): Outcome<void> {
    const report = this.store.get(id)?.command;
    return this.requeue(
      id,
      report?.kind === 'report'
        ? { kind: 'retry', command: { ...report, assetId } }
        : undefined,
    );
  }

  private async requeue(id: string, remedy?: Remedy): Outcome<void> {
    const requeued = remedy ? await this.queue.requeue(id, remedy) : ok();
    this.publish();
    void this.syncNow();
    return requeued;
  }

  async discard(id: string): Outcome<void> {
    const discarded = await this.queue.discard(id);
    this.publish();
    this.sender.wake();
    return discarded;
  }

  async fetchAlarm(id: string): Outcome<Alarm> {
    const fetching = this.link.read(alarmsApi.get, { params: { id } });
    this.lastAlarmFetch = fetching;
    const found = await fetching;
    if (found.isOk()) {
      this.fetchedAlarms.add(id);
      this.showAlarms([found.value]);
    }
    return found;
  }

  /** Cached assets are read late, and only then can their damage show. */
  private nextCursor() {
    if (!this.replica.assets.rows.isDamaged)
      return this.replica.progress.cursor;
    this.puller.startAnew();
    return null;
  }

  private showAlarms(alarms: Alarm[]) {
    for (const alarm of alarms) this.replica.applyReply({ alarm });
    this.publish();
  }

  private resume() {
    this.live.disconnect();
    void this.syncNow();
  }

  private leave() {
    void this.saves.now();
    void this.sendQueue();
  }

  private connectionChanged(connection: Connection) {
    this.show({ connection });
    if (connection === 'online') return this.sender.wake();
    this.live.disconnect();
    this.puller.soon();
  }

  private async followTab() {
    await this.parts.photos.loadUploads().catch(() => undefined);
    await this.store.transact(() => this.store.loadAll());
    this.sender.wake();
    this.puller.soon();
  }

  private applyReply(reply: Reply) {
    this.replica.applyReply(reply);
    this.saves.soon();
    if (!this.live.isLive) this.puller.soon();
  }

  private applyPages(replica: Replica, pages: SyncPage[]) {
    const { hasAllData } = this.view.getState();
    for (const page of pages) replica.applyPage(page);
    if (replica !== this.replica) this.projection = new Projection(replica);
    const serverTime = pages.at(-1)?.serverTime;
    if (serverTime) this.parts.clock.hearServerTime(serverTime);
    this.publish();
    // Until its first save, a restart without signal would show nothing.
    if (!hasAllData && replica.progress.isComplete) void this.saves.now();
    else this.saves.soon();
  }

  private pullFinished(syncFailure: Failure | null) {
    this.show({ syncFailure });
    if (syncFailure) return;
    this.sender.wake();
    void this.live.connect();
  }

  private async save() {
    // Halfway through a sync, an entry may be here before its alarm.
    if (this.replica.progress.isComplete) {
      const inUse = this.store.writes.map(relatedAlarmIdOf);
      const kept = new Set([...this.fetchedAlarms, ...inUse]);
      prune(this.replica, this.parts.clock.now(), kept);
      this.publish();
    }
    const settled = this.store.settledIds();
    const saved = await this.cache.save(this.replica);
    this.show({ isCacheBehind: saved.isErr() });
    await this.dropSettled(settled);
    return saved;
  }

  private dropSettled(ids: string[]) {
    return this.store.transact(() => this.store.remove(ids));
  }

  private publish() {
    const { writes, unreadableIds } = this.store;
    this.show({ ...this.projection.project(writes), unreadableIds });
  }

  private show(change: Partial<View>) {
    if (this.listeners) this.view.setState(change);
  }
}
