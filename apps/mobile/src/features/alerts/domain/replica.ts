import type {
  Alarm,
  Asset,
  PlannedWork,
  RosterEntry,
} from '@fault-tracker/contract';

/** What the alert rules read of the phone's data. */
export interface Replica {
  now: number;
  language: string;
  /** The signed-in user's entry in `roster`, with queued settings applied. */
  user: RosterEntry;
  roster: readonly RosterEntry[];
  alarms: readonly Alarm[];
  plannedWork: readonly PlannedWork[];
  assetOf(id: string): Asset | undefined;
  placeIdsOf(assetId: string): string[];
  nameOf(userId: string | null): string | undefined;
}
