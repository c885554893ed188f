import {
  type Alarm,
  type FixMove,
  type Guide,
  positionOf,
  stepBack,
} from '@fault-tracker/contract';
import { err, ok } from 'neverthrow';
import { createStore } from 'zustand/vanilla';

import type { Outcome } from '@/core/failures';
import { createSerialQueue } from '@/core/storage/serial-queue';

import { advanced, type Fix, type FixRepository, resumed } from './fix';
import { stepsTriedOn } from './fix-path';
import {
  reportEscalation,
  reportOutcomes,
  reportPath,
  type ReportServices,
  reportStart,
} from './fix-reports';

interface FixServices extends ReportServices {
  repository: FixRepository;
  newId(): string;
  /** Breaks are timed by the phone alone, so that no late sync can hide one. */
  clock: { steadyNow(): number };
}

type FixesState =
  { status: 'loading' } | { status: 'ready'; fixes: ReadonlyMap<string, Fix> };

/**
 * The user's fixes in progress. A change shows at once and is then stored and
 * reported, so a full disk is told but does not stop a repair; whatever failed
 * is tried again with the next change.
 */
export class GuidedFixes {
  readonly store = createStore<FixesState>(() => ({ status: 'loading' }));
  readonly #services: FixServices;
  readonly #onScreen = new Set<string>();
  readonly #serially = createSerialQueue();

  constructor(services: FixServices) {
    this.#services = services;
  }

  /** Loads the signed-in user's fixes, and ends each when its alarm closes. */
  run(): () => void {
    let isRunning = true;
    void this.#serially(() => this.#services.repository.readAll()).then(
      (all) => {
        if (!isRunning) return;
        const fixes = new Map(all.map((fix) => [fix.alarmId, fix]));
        this.store.setState({ status: 'ready', fixes }, true);
        // The app may have been killed between storing a fix and reporting it.
        for (const alarmId of fixes.keys()) {
          void this.#serially(() => this.#settle(alarmId));
        }
        this.#endClosed();
      },
    );
    const unsubscribe = this.#services.sync.view.subscribe(() =>
      this.#endClosed(),
    );
    return () => {
      isRunning = false;
      unsubscribe();
      this.store.setState({ status: 'loading' }, true);
    };
  }

  /** Begins a fix, which moves its alarm to in progress, or takes one up. */
  async begin(alarm: Alarm, guide: Guide | undefined): Outcome<void> {
    const { id: alarmId, assetId } = alarm;
    const { newId, clock } = this.#services;
    const earlier = this.#find(alarmId);
    if (earlier) {
      const isUntouched = guide && earlier.moves.length === 0;
      return this.#change(
        isUntouched
          ? { ...earlier, guide }
          : resumed(earlier, clock.steadyNow()),
      );
    }
    if (!guide || alarm.state === 'closed') return ok();

    return this.#change({
      alarmId,
      assetId,
      guide,
      moves: [],
      typed: [],
      lastActiveAt: clock.steadyNow(),
      entryId: newId(),
      logged: null,
      reported: [],
      escalations: 0,
    });
  }

  advance(alarmId: string, move: FixMove) {
    return this.#move(alarmId, (fix, now) => advanced(fix, move, now));
  }

  back(alarmId: string) {
    return this.#move(alarmId, (fix, now) =>
      stepBack(fix.guide, resumed(fix, now).moves),
    );
  }

  async type(alarmId: string, nodeId: string, text: string): Outcome<void> {
    const fix = this.#find(alarmId);
    if (!fix) return ok();
    return this.#change({
      ...fix,
      typed: [...new Map(fix.typed).set(nodeId, text)],
    });
  }

  /**
   * Marks a fix as being on screen until the result is called. It stays there
   * even if a colleague closes the alarm: the equipment may be in pieces.
   */
  show(alarmId: string): () => Outcome<void> {
    this.#onScreen.add(alarmId);
    return () => {
      this.#onScreen.delete(alarmId);
      return this.#isClosed(alarmId)
        ? this.end(alarmId)
        : this.#serially(() => this.#settle(alarmId, { isLeaving: true }));
    };
  }

  /** What a close of the alarm carries; undefined if nothing was tried. */
  pathOf(alarmId: string) {
    const view = this.#services.sync.view.getState();
    const steps = stepsTriedOn(view, alarmId, this.#find(alarmId));
    return steps.length > 0 ? steps : undefined;
  }

  /** Logs the path and forgets the fix. */
  end(alarmId: string): Outcome<void> {
    return this.#serially(async () => {
      if (!this.#find(alarmId)) return ok();
      const settled = await this.#settle(alarmId, { isLeaving: true });
      if (settled.isErr()) return settled;
      // Gone means signed out: the next user's fix may have the same key.
      if (!this.#find(alarmId)) return ok();
      await this.#services.repository.remove(alarmId);
      this.#edit((fixes) => fixes.delete(alarmId));
      return ok();
    });
  }

  /** Ends the fix, and begins another with the guide as it is now. */
  async restart(alarm: Alarm, guide: Guide): Outcome<void> {
    const ended = await this.end(alarm.id);
    return ended.isErr() ? ended : this.begin(alarm, guide);
  }

  async #move(
    alarmId: string,
    movesOf: (fix: Fix, now: number) => Fix['moves'],
  ): Outcome<void> {
    const fix = this.#find(alarmId);
    if (!fix) return ok();
    const now = this.#services.clock.steadyNow();
    const moves = movesOf(fix, now);
    if (moves === fix.moves) return ok();
    return this.#change({ ...fix, moves, lastActiveAt: now });
  }

  #change(fix: Fix): Outcome<void> {
    const { alarmId } = fix;
    const isNew = !this.#find(alarmId);
    this.#edit((fixes) => fixes.set(alarmId, fix));
    return this.#serially(async () => {
      if (!this.#find(alarmId)) return ok();
      const started = await reportStart(this.#services, alarmId, { isNew });
      const settled = await this.#settle(alarmId);
      return started.andThen(() => settled);
    });
  }

  /** Stores the fix, queues what the server lacks, and stores that it did. */
  async #settle(alarmId: string, { isLeaving = false } = {}): Outcome<void> {
    const { repository } = this.#services;
    const fix = this.#find(alarmId);
    if (!fix) return ok();
    const saved = await repository.save(fix);
    if (saved.isErr()) return saved;

    // The entry is begun at the first action or escalation, or on leaving.
    const { kind } = positionOf(fix.guide, fix.moves);
    const withPath =
      isLeaving || fix.logged || (kind !== 'step' && kind !== 'confirm');
    const reports = [reportEscalation, reportOutcomes];
    for (const report of withPath ? [...reports, reportPath] : reports) {
      // Gone means signed out: nothing may be queued for the next user.
      if (!this.#find(alarmId)) return ok();
      const marks = await report(this.#services, fix);
      if (marks.isErr()) return err(marks.error);
      const latest = this.#find(alarmId);
      if (!latest || !marks.value) continue;
      const marked = { ...latest, ...marks.value };
      this.#edit((fixes) => fixes.set(alarmId, marked));
      const savedAgain = await repository.save(marked);
      if (savedAgain.isErr()) return savedAgain;
    }
    return ok();
  }

  #endClosed() {
    const state = this.store.getState();
    if (state.status !== 'ready') return;
    for (const alarmId of state.fixes.keys()) {
      const isOver = this.#isClosed(alarmId) && !this.#onScreen.has(alarmId);
      if (isOver) void this.end(alarmId);
    }
  }

  #isClosed(alarmId: string) {
    const { alarms } = this.#services.sync.view.getState();
    return alarms.get(alarmId)?.state === 'closed';
  }

  #find(alarmId: string) {
    const state = this.store.getState();
    return state.status === 'ready' ? state.fixes.get(alarmId) : undefined;
  }

  #edit(change: (fixes: Map<string, Fix>) => unknown) {
    const state = this.store.getState();
    if (state.status !== 'ready') return;
    const fixes = new Map(state.fixes);
    change(fixes);
    this.store.setState({ status: 'ready', fixes }, true);
  }
}
