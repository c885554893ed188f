import {
  type Alarm,
  type LogbookEntry,
  needsManualRetry,
  type User,
} from '@fault-tracker/contract';
import { shallow } from 'zustand/vanilla/shallow';

import {
  entryIdOf,
  type QueuedWrite,
  relatedAlarmIdOf,
} from '../queue/queued-write';
import type { Replica } from '../replica/replica';
import { Layered } from './layered';
import { alarmWithWrites, entryWithWrites, userWithWrites } from './overlay';

export type Projected = ReturnType<Projection['project']>;

/** What screens see of one replica: its records with the queue laid over. */
export class Projection {
  private readonly alarms: Layered<Alarm>;
  private readonly logbook: Layered<LogbookEntry>;
  private user: User;

  constructor(readonly replica: Replica) {
    this.user = replica.reference.user;
    this.alarms = new Layered(replica.alarms, (alarm, writes) =>
      alarmWithWrites(alarm, writes, this.user),
    );
    this.logbook = new Layered(replica.logbook, (entry, writes) =>
      entryWithWrites(entry, writes, this.user),
    );
  }

  project(writes: readonly QueuedWrite[]) {
    const { assets, guides, reference, progress } = this.replica;
    const user = userWithWrites(reference.user, writes);
    if (!shallow(user, this.user)) this.user = user;
    this.alarms.update(writes, (write) => this.alarmsTouchedBy(write));
    this.logbook.update(writes, (write) => [entryIdOf(write)]);

    return {
      user: this.user,
      alarms: this.alarms,
      logbook: this.logbook,
      assets,
      guides,
      orgConfig: reference.orgConfig,
      colleagues: reference.colleagues,
      documents: reference.documents,
      tracksVersion: reference.tracksVersion,
      plannedWork: reference.plannedWork,
      roster: reference.roster,
      messages: reference.messages,
      removedEntryIds: reference.removedEntryIds,
      feed: progress.feed,
      lastSyncAt: progress.lastSyncAt,
      hasAllData: progress.lastSyncAt !== null && !progress.isBackfilling,
      writes,
    };
  }

  private alarmsTouchedBy(write: QueuedWrite) {
    if (write.command.kind !== 'retry_all_work_orders') {
      return [relatedAlarmIdOf(write)];
    }
    const unsent = this.replica.alarms.all().filter(needsManualRetry);
    return unsent.map(({ id }) => id);
  }
}
