import {
  advanceFix,
  findNode,
  type FixMove,
  type Guide,
  type GuidedFix,
  SAFETY_LAPSE_MS,
} from '@fault-tracker/contract';

import type { Outcome } from '@/core/failures';

/** One maintainer's way through a guide, for one alarm. */
export interface Fix {
  alarmId: string;
  assetId: string;
  /** As it was when the fix began, whatever became of it since. */
  guide: Guide;
  moves: readonly FixMove[];
  /** What was typed at each value step, by node id. */
  typed: [string, string][];
  lastActiveAt: number;
  /** The logbook entry that holds the path. */
  entryId: string;
  /** What has been queued for that entry so far. */
  logged: LoggedRecord | null;
  /** The outcomes queued so far, by action id. */
  reported: [string, boolean][];
  /** How many escalations have been queued. */
  escalations: number;
}

interface LoggedRecord {
  guidedPath: string[];
  guidedFix?: GuidedFix | undefined;
  /** The headline that release 0.1.0 wrote as the entry's text. */
  text?: string | undefined;
}

export interface FixRepository {
  readAll(): Promise<Fix[]>;
  save(fix: Fix): Outcome<void>;
  remove(alarmId: string): Promise<unknown>;
}

/** The fix as it is taken up again: after a long break, safety has lapsed. */
export function resumed(fix: Fix, now: number): Fix {
  // A clock that was set back says nothing of how long the break was.
  if (Math.abs(now - fix.lastActiveAt) < SAFETY_LAPSE_MS) return fix;
  const lastBreak = fix.moves.findLastIndex(({ kind }) => kind === 'break');
  const reliesOnSafety = fix.moves
    .slice(lastBreak + 1)
    .some(
      (move) =>
        'nodeId' in move && findNode(fix.guide, move.nodeId)?.kind === 'safety',
    );
  return reliesOnSafety
    ? { ...fix, moves: [...fix.moves, { kind: 'break' }] }
    : fix;
}

/**
 * The moves with one more. The screen stays awake, so a break can also be
 * spent at a question; the time until an outcome is spent on the repair.
 */
export function advanced(fix: Fix, move: FixMove, now: number) {
  const moves = advanceFix(fix.guide, fix.moves, move);
  return move.kind !== 'outcome' && moves !== fix.moves
    ? [...resumed(fix, now).moves, move]
    : moves;
}
