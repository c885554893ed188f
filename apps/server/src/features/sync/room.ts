import { setTimeout } from 'node:timers/promises';

import { and, eq } from 'drizzle-orm';
import type { WebSocket } from 'ws';

import { anyOf } from '../../core/database/columns';
import type { Scope } from '../../core/scope/scope';
import { sessions, users } from '../accounts/tables';
import { isAdmitted } from '../accounts/users';
import { organisations } from '../organisations/tables';

export const CHANGED = 'changed';
/** WebSocket's close code for a policy violation. */
export const REFUSED = 1008;

// Each signal costs a sync per phone, so more phones get them less often.
const MIN_GAP_MS = 20;
const GAP_PER_PHONE_MS = 0.5;
/** More than the feed, an alert and its history need. */
const BACKLOG_WRITES = 3;
const MAX_EXTRA_PAUSES = 100;

const pause = (ms: number) => setTimeout(ms, undefined, { ref: false });

/** The phones of one organisation that are connected to this instance. */
export class Room {
  /** With the id of each one's session. */
  readonly sockets = new Map<WebSocket, string>();
  #resting = false;
  #isDue = false;

  constructor(private readonly scope: Scope) {}

  /** The first change goes out at once; those just after it, as one. */
  signal() {
    this.#isDue = this.#resting;
    if (this.#resting) return;
    for (const socket of this.sockets.keys()) socket.send(CHANGED);
    void this.#rest();
  }

  /**
   * Waits out a gap, and up to ten more while writes are behind: the syncs of a
   * slow server would otherwise leave it no time to store alarms.
   */
  async #rest() {
    this.#resting = true;
    const gapMs = Math.max(MIN_GAP_MS, this.sockets.size * GAP_PER_PHONE_MS);
    await pause(gapMs);
    for (let extra = 0; extra < MAX_EXTRA_PAUSES; extra++) {
      if (this.scope.pendingWrites <= BACKLOG_WRITES) break;
      await pause(gapMs / 10);
    }
    this.#resting = false;
    if (this.#isDue) this.signal();
  }

  /** Closes the sockets of those who are signed out, deactivated or unlicensed. */
  async closeRefused() {
    const present = [...this.sockets];
    if (present.length === 0) return;
    const admitted = await this.scope
      .selectFields(
        { id: sessions.id },
        sessions,
        anyOf(sessions.id, this.sockets.values()),
      )
      .innerJoin(users, and(eq(users.id, sessions.userId), isAdmitted))
      .innerJoin(organisations, eq(organisations.contractActive, true));
    const admittedIds = new Set(admitted.map(({ id }) => id));
    for (const [socket, sessionId] of present) {
      if (!admittedIds.has(sessionId)) socket.close(REFUSED);
    }
  }
}
