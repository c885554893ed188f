/** When a fault was raised and cleared, in milliseconds, oldest first. */
export interface Signals {
  raises: number[];
  clears: number[];
  /** Spells up to here have left the alarm's row and no longer change. */
  settledUntil?: number;
  /** Monitoring's time for the newest raise, where another was recorded. */
  statedAt?: number;
}

/** From a raise to the first clear after it; `end` is null while it lasts. */
export interface Spell {
  start: number;
  lastRaise: number;
  end: number | null;
}

const MAX_SIGNALS = 128;
const KEPT_SPELLS = 16;

const ascending = (times: number[]) =>
  [...new Set(times)].sort((a, b) => a - b);

/** Adds times in any order: the result depends only on the times known. */
export function withSignals(
  signals: Signals,
  added: { raises?: number[]; clears?: number[] },
): Signals {
  const raises = ascending([...signals.raises, ...(added.raises ?? [])]).filter(
    (at) => at >= (signals.settledUntil ?? 0),
  );
  const clears = ascending([...signals.clears, ...(added.clears ?? [])]).filter(
    (at) => at > (raises[0] ?? 0),
  );
  return { ...signals, raises, clears };
}

export const lastRaiseOf = ({ raises }: Signals) => raises.at(-1) ?? 0;

/** A clear ends the fault only if monitoring dates it after this. */
export const statedRaiseOf = (signals: Signals) =>
  signals.statedAt ?? lastRaiseOf(signals);

export function withStatedRaise(signals: Signals, statedAt: number): Signals {
  if (statedAt === statedRaiseOf(signals)) return signals;
  return { ...signals, statedAt };
}

export const liesInSpell = (signals: Signals, at: number) =>
  spellsOf(signals).some(
    ({ start, end }) => start <= at && at < (end ?? Infinity),
  );

/** A raise wins a tie, so a clear ends only what began before it. */
export function spellsOf({ raises, clears }: Signals): Spell[] {
  const spells: Spell[] = [];
  let next = 0;
  for (const at of raises) {
    while ((clears[next] ?? Infinity) <= at) next++;
    const end = clears[next] ?? null;
    const last = spells.at(-1);
    if (last?.end === end) last.lastRaise = at;
    else spells.push({ start: at, lastRaise: at, end });
  }
  return spells;
}

/**
 * Keeps a repeating or chattering fault's row small: repeats within a spell
 * are dropped, and old spells are handed out to be stored by themselves.
 */
export function compactSignals(signals: Signals) {
  if (signals.raises.length + signals.clears.length <= MAX_SIGNALS) {
    return { signals, settled: [] };
  }
  const spells = spellsOf(signals);
  const settled = spells.slice(0, -KEPT_SPELLS);
  const kept = spells.slice(-KEPT_SPELLS);
  const compacted = withSignals(
    {
      ...signals,
      raises: kept.flatMap(({ start, lastRaise }) => [start, lastRaise]),
      clears: kept.flatMap(({ end }) => end ?? []),
      settledUntil: settled.at(-1)?.end ?? signals.settledUntil,
    },
    { clears: signals.clears.slice(-1) },
  );
  return { signals: compacted, settled };
}
