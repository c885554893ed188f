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

// Each signal costs a sync. Many phones at once would only queue for it.
const PHONES_AT_ONCE = 100;
const MIN_GAP_MS = 20;
const GAP_PER_PHONE_MS = 0.5;

const pause = (ms: number) => setTimeout(ms, undefined, { ref: false });

/** The phones of one organisation that are connected to this instance. */
export class ConnectedPhones {
  /** With the id of each one's session. */
  readonly sockets = new Map<WebSocket, string>();
  /** Not yet told of the last change; the longest waiting first. */
  readonly #untold = new Set<WebSocket>();
  #isTelling = false;

  constructor(private readonly scope: Scope) {}

  /** Tells the phones in groups. One that still waits is told only once. */
  signal() {
    for (const socket of this.sockets.keys()) this.#untold.add(socket);
    if (!this.#isTelling) void this.#tell();
  }

  async #tell() {
    this.#isTelling = true;
    while (this.#untold.size > 0) {
      const group = [...this.#untold].slice(0, PHONES_AT_ONCE);
      for (const socket of group) {
        this.#untold.delete(socket);
        socket.send(CHANGED);
      }
      await pause(Math.max(MIN_GAP_MS, group.length * GAP_PER_PHONE_MS));
    }
    this.#isTelling = false;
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
