import {
  API_VERSION,
  type Alarm,
  type Colleague,
  type EquipmentDocument,
  type FeedHealth,
  type Guide,
  type LogbookEntry,
  type Message,
  type OrgConfig,
  type PlannedWork,
  readAssetRowTolerantly,
  type RosterEntry,
  type SyncPage,
  type User,
} from '@fault-tracker/contract';

import type { Reply } from '../queue/requests';
import { AssetIndex } from './asset-index';
import { Table } from './table';

const REMEMBERED_REMOVALS = 1000;

/** What the server sends whole. */
export interface Reference {
  user: User;
  orgConfig: OrgConfig | null;
  colleagues: Colleague[];
  documents: EquipmentDocument[];
  tracksVersion: string | null;
  plannedWork: PlannedWork[];
  roster: RosterEntry[];
  messages: Message[];
  /** So that the repeated answer to an old write cannot bring one back. */
  removedEntryIds: string[];
}

/** How far the replica has got. */
export interface Progress {
  cursor: string | null;
  /** No page was left to fetch at this cursor. */
  isComplete: boolean;
  /** The first sync has begun, and has not yet brought everything. */
  isBackfilling: boolean;
  /** The server's time when the replica last had every current alarm. */
  lastSyncAt: string | null;
  feed: FeedHealth | null;
  /** That of the app that read up to this cursor. */
  apiVersion: number;
}

const byId = ({ id }: { id: string }) => id;
const isSame = (a: unknown, b: unknown) =>
  JSON.stringify(a) === JSON.stringify(b);

function putIfNewer<Row extends { id: string; updatedAt: string }>(
  table: Table<Row>,
  row: Row,
) {
  const known = table.get(row.id);
  if (!known || Date.parse(row.updatedAt) > Date.parse(known.updatedAt)) {
    table.put(row);
  }
}

/** The server's data as last heard, without the writes that are still queued. */
export class Replica {
  readonly assets: AssetIndex;
  readonly alarms = new Table<Alarm>(byId, 50);
  readonly logbook = new Table<LogbookEntry>(byId, 50);
  readonly guides = new Table<Guide>((guide) => guide.faultCode, 10);
  reference: Reference;
  progress: Progress = {
    cursor: null,
    isComplete: false,
    isBackfilling: false,
    lastSyncAt: null,
    feed: null,
    apiVersion: API_VERSION,
  };

  constructor(user: User) {
    this.assets = new AssetIndex(user.orgId);
    this.reference = {
      user,
      orgConfig: null,
      colleagues: [],
      documents: [],
      tracksVersion: null,
      plannedWork: [],
      roster: [],
      messages: [],
      removedEntryIds: [],
    };
  }

  applyPage(page: SyncPage) {
    const { user, orgConfig, colleagues, documents, tracksVersion } = page;
    this.updateReference({
      user,
      orgConfig,
      colleagues,
      documents,
      tracksVersion,
    });
    const { plannedWork, roster, messages } = page;
    this.updateReference({ plannedWork, roster, messages });
    for (const row of page.assets) this.assets.put(readAssetRowTolerantly(row));
    for (const alarm of page.alarms) putIfNewer(this.alarms, alarm);
    for (const faultCode of page.removed.guides) this.guides.remove(faultCode);
    for (const guide of page.guides) this.guides.put(guide);
    this.removeEntries(page.removed.logbook);
    for (const entry of page.logbook) this.putEntry(entry);

    const { cursor, feed, isBackfilling, lastSyncAt } = this.progress;
    this.progress = {
      cursor: page.cursor,
      isComplete: !page.hasMore,
      isBackfilling: page.hasMore && (isBackfilling || cursor === null),
      lastSyncAt: page.hasAllAlarms ? page.serverTime : lastSyncAt,
      feed: isSame(feed, page.feed) ? feed : page.feed,
      apiVersion: API_VERSION,
    };
  }

  applyReply({ alarm, entry, removedEntryId, user }: Reply) {
    if (alarm) putIfNewer(this.alarms, alarm);
    if (entry) this.putEntry(entry);
    if (removedEntryId) this.removeEntries([removedEntryId]);
    if (user) {
      // A repeated answer is old, and must not undo a change of role.
      const { language, notifications, offDutyUntil } = user;
      const settings = { language, notifications, offDutyUntil };
      this.updateReference({ user: { ...this.reference.user, ...settings } });
    }
  }

  private putEntry(entry: LogbookEntry) {
    if (this.reference.removedEntryIds.includes(entry.id)) return;
    putIfNewer(this.logbook, entry);
  }

  private removeEntries(ids: string[]) {
    if (ids.length === 0) return;
    for (const id of ids) this.logbook.remove(id);
    const all = new Set([...this.reference.removedEntryIds, ...ids]);
    this.updateReference({
      removedEntryIds: [...all].slice(-REMEMBERED_REMOVALS),
    });
  }

  /** Takes the parts that are given and differ; the rest keep their identity. */
  private updateReference(parts: Partial<Reference>) {
    const changed = Object.entries(parts).filter(
      ([name, value]) =>
        value !== undefined &&
        !isSame(value, this.reference[name as keyof Reference]),
    );
    if (changed.length === 0) return;
    this.reference = { ...this.reference, ...Object.fromEntries(changed) };
  }
}
