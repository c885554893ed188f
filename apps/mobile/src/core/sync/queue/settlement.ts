import {
  type Alarm,
  alarmSchema,
  logbookEntrySchema,
  type LogbookEntry,
  readTolerantly,
} from '@fault-tracker/contract';
import { ok } from 'neverthrow';

import type { Failure, Outcome } from '../../failures';
import { asEntry, type CommandOf, withEdit } from './commands';
import type { QueueStore } from './queue-store';
import { entryIdOf, type QueuedWrite, type Refusal } from './queued-write';
import type { Reply } from './requests';

/** The server's side of the queue: what becomes of a write once it answers. */
export class Settlement {
  constructor(
    private readonly store: QueueStore,
    private readonly applyReply: (reply: Reply) => void,
    private readonly describeLostClose: (resolutionCode: string) => string,
  ) {}

  accept(write: QueuedWrite, reply: Reply): Outcome<void> {
    return this.store.transact(async () => {
      if (reply.entry) {
        const passed = await this.passVersionOn(write, reply.entry);
        if (passed.isErr()) return passed;
      }
      this.applyReply(reply);
      this.store.settle(write.id);
      return ok();
    });
  }

  /** The server said no for good; with `photo`, to that upload. */
  refuse(write: QueuedWrite, failure: Failure, photo?: string): Outcome<void> {
    const reply = replyInRefusal(write, failure);
    if (!photo && leavesNothingToDo(write, failure)) {
      return this.accept(write, reply);
    }
    const { kind, detail, changedBy, reason } = failure;
    const refusal: Refusal = { kind, detail, changedBy, reason, photo };

    return this.store.transact(async () => {
      this.applyReply(reply);
      const latest = await this.store.reread(write.id);
      if (!latest) return ok();
      if (latest.command.kind === 'close' && reply.alarm?.state === 'closed') {
        const kept = await this.keepAsEntry(
          latest,
          latest.command,
          reply.alarm,
        );
        if (kept.isErr()) return kept;
        refusal.keptAsEntry = true;
      }
      const refused = { ...latest, attempted: false, refusal };
      return latest.command.kind === 'create_entry'
        ? this.refuseCreation(refused, latest.command)
        : this.store.put(refused);
    });
  }

  /** The next change to an entry builds on the version that this write made. */
  private async passVersionOn(write: QueuedWrite, entry: LogbookEntry) {
    const next = this.nextWriteOnEntry(write);
    // A repeated write may be answered with what another device has made since.
    const isOwnVersion =
      'text' in write.command && write.command.text.trim() === entry.text;
    if (!next || next.attempted || !isOwnVersion) return ok();
    if (!('entry' in next.command)) return ok();
    if (next.command.entry.updatedAt >= entry.updatedAt) return ok();
    return this.store.put({ ...next, command: { ...next.command, entry } });
  }

  /** An entry that the server never made takes in the change that followed. */
  private async refuseCreation(
    refused: QueuedWrite,
    creation: CommandOf<'create_entry'>,
  ) {
    const next = this.nextWriteOnEntry(refused);
    if (next?.command.kind === 'delete_entry') {
      return this.store.remove([refused.id, next.id]);
    }
    if (next?.command.kind !== 'edit_entry') return this.store.put(refused);
    const command = withEdit(creation, next.command);
    const merged = await this.store.put({ ...refused, command, refusal: null });
    return merged.isErr() ? merged : this.store.remove([next.id]);
  }

  private nextWriteOnEntry(write: QueuedWrite) {
    return this.store.writes.find(
      (other) =>
        other.position > write.position &&
        other.refusal === null &&
        other.command.kind !== 'record_fix' &&
        entryIdOf(other) === entryIdOf(write),
    );
  }

  private async keepAsEntry(
    close: QueuedWrite,
    command: CommandOf<'close'>,
    alarm: Alarm,
  ) {
    const id = derivedId(close.id);
    if (this.store.has(id)) return ok();
    return this.store.put({
      ...close,
      id,
      position: this.store.nextPosition(),
      attempted: false,
      refusal: null,
      command: asEntry(command, alarm.assetId, this.describeLostClose),
    });
  }
}

/** Another UUID that is always the same for this one, however often it is asked. */
const derivedId = (id: string) =>
  id.slice(0, -1) + (15 - Number.parseInt(id.slice(-1), 16)).toString(16);

/** A conflict carries the record as the server has it. */
function replyInRefusal({ command }: QueuedWrite, failure: Failure): Reply {
  if ('entry' in command && failure.changedBy?.kind === 'deleted') {
    return { removedEntryId: command.entry.id };
  }
  return {
    alarm: readTolerantly(alarmSchema, failure.current).data,
    entry: readTolerantly(logbookEntrySchema, failure.current).data,
  };
}

/** Whether things already are as the write wanted them. */
const leavesNothingToDo = ({ command }: QueuedWrite, { kind }: Failure) =>
  kind === 'alreadyDone' ||
  (command.kind === 'delete_entry' && kind === 'notFound') ||
  (command.kind === 'retry_work_order' && kind === 'conflict');
