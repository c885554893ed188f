import type { LogbookEntry } from '@fault-tracker/contract';
import { err, ok } from 'neverthrow';

import type { Outcome } from '../../failures';
import { isLocalPhoto, type PhotoStore } from '../../media/photo-store';
import type { CorePorts } from '../../ports/types';
import type { Clock } from '../../time/clock';
import {
  asEntry,
  type Command,
  type CommandOf,
  isAlarmCommand,
  photosOf,
  typedTextOf,
  withEdit,
} from './commands';
import type { QueueStore } from './queue-store';
import { entryIdOf, isWaiting, type QueuedWrite } from './queued-write';
import type { Remedy } from './remedies';
import { findInvalid } from './requests';

type EntryChange = CommandOf<'edit_entry' | 'delete_entry'>;

/** The fault came back or worsened, and the new close tells of other work. */
function isSecondRepair(refused: QueuedWrite, { command }: QueuedWrite) {
  const first = refused.command;
  const cause = refused.refusal?.changedBy?.kind;
  return (
    (cause === 'returned' || cause === 'worsened') &&
    first.kind === 'close' &&
    command.kind === 'close' &&
    (first.resolutionCode !== command.resolutionCode ||
      typedTextOf(first) !== typedTextOf(command))
  );
}

/** The user's side of the queue: adding, putting right and discarding. */
export class WriteQueue {
  constructor(
    private readonly store: QueueStore,
    private readonly clock: Clock,
    private readonly photos: PhotoStore,
    private readonly ports: Pick<CorePorts, 'newId' | 'describeLostClose'>,
    private readonly syncedEntry: (id: string) => LogbookEntry | undefined,
  ) {}

  async add(command: Command, id: string, replaces?: string): Outcome<void> {
    const write = this.newWrite(command, id);
    const invalid = findInvalid(write);
    if (invalid) return err(invalid);
    return this.store.transact(async () => {
      await this.store.reread(id);
      if (this.store.has(id)) return ok();
      const placed = { ...write, position: this.store.nextPosition() };
      if (command.kind === 'record_fix') return this.recordFix(placed, command);
      if (replaces) return this.replace(replaces, placed);
      return 'entry' in command
        ? this.changeEntry(placed, command)
        : this.store.put(placed);
    });
  }

  /**
   * Puts a refused write back in the queue, with the time at which it was first
   * done. The server does not remember a refusal, so the id can stay.
   */
  requeue(id: string, remedy: Remedy): Outcome<void> {
    return this.store.transact(async () => {
      const refused = await this.store.reread(id);
      if (!refused || isWaiting(refused)) return ok();
      const write = { ...refused, attempted: false, refusal: null };
      const putLast = (command: Command, writeId = id) =>
        this.store.put({
          ...write,
          id: writeId,
          command,
          position: this.store.nextPosition(),
        });

      switch (remedy.kind) {
        case 'applyAgain':
          return putLast(remedy.command);
        case 'acknowledgeAndClose': {
          const { alarmId, updatedAt } = remedy.command;
          const first = { kind: 'acknowledge', alarmId, updatedAt } as const;
          const queued = await putLast(first, this.ports.newId());
          return queued.isErr() ? queued : putLast(remedy.command);
        }
        case 'saveInLogbook': {
          const { command, assetId } = remedy;
          return putLast(
            asEntry(command, assetId, this.ports.describeLostClose),
          );
        }
        case 'retry':
          // A restored server may have lost the uploads.
          for (const photo of photosOf(remedy.command).filter(isLocalPhoto)) {
            await this.photos.forgetUpload(photo);
          }
      }
      return this.store.put({ ...write, command: remedy.command });
    });
  }

  /** Drops a write, and with an unsent record the changes to it. */
  discard(id: string): Outcome<void> {
    return this.store.transact(() => {
      const dependants = this.store.writes.filter(
        ({ command }) =>
          (isAlarmCommand(command) || command.kind === 'guide_outcome') &&
          command.alarmId === id,
      );
      return this.store.remove([...dependants.map((write) => write.id), id]);
    });
  }

  /** Keeps the time at which the work was first done, unless it was done again. */
  private async replace(refusedId: string, write: QueuedWrite) {
    const refused = await this.store.reread(refusedId);
    if (!refused?.refusal) return this.store.put(write);
    const { occurredAt, madeAt } = isSecondRepair(refused, write)
      ? write
      : refused;
    const stored = await this.store.put({ ...write, occurredAt, madeAt });
    if (stored.isOk()) await this.store.remove([refusedId]);
    return stored;
  }

  private newWrite(command: Command, id: string): QueuedWrite {
    return {
      id,
      position: 0,
      command,
      occurredAt: new Date(this.clock.steadyNow()).toISOString(),
      madeAt: new Date(this.clock.now()).toISOString(),
      attempted: false,
      refusal: null,
    };
  }

  private async lastWriteOn(entryId: string) {
    const last = this.store.writes.findLast(
      (write) => entryIdOf(write) === entryId,
    );
    return last && this.store.reread(last.id);
  }

  /** A fix's newer record replaces one that the server cannot have. */
  private async recordFix(
    write: QueuedWrite,
    command: CommandOf<'record_fix'>,
  ) {
    const last = await this.lastWriteOn(command.entryId);
    return this.store.put(
      last?.command.kind === 'record_fix' && !last.attempted
        ? { ...last, command, refusal: null }
        : write,
    );
  }

  /** Merges a change into the entry's last write, if the server cannot have it. */
  private async changeEntry(write: QueuedWrite, change: EntryChange) {
    const last = await this.lastWriteOn(change.entry.id);
    const isUnsent = last && !last.attempted;

    if (isUnsent && last.command.kind === 'create_entry') {
      if (change.kind === 'delete_entry') return this.store.remove([last.id]);
      const command = withEdit(last.command, change);
      return this.store.put({ ...last, command, refusal: null });
    }
    if (isUnsent && isWaiting(last) && last.command.kind === 'edit_entry') {
      const command =
        change.kind === 'edit_entry'
          ? withEdit(last.command, change)
          : { ...change, entry: last.command.entry };
      return this.store.put({ ...last, command });
    }
    const entry = this.baseOf(change.entry);
    return this.store.put({ ...write, command: { ...change, entry } });
  }

  /**
   * An editor opened on an unsent entry holds no `updatedAt` that the server
   * knows. If the server has since got just that content, it takes the server's.
   */
  private baseOf(seen: LogbookEntry): LogbookEntry {
    const synced = this.syncedEntry(seen.id);
    const isSame =
      synced?.text === seen.text.trim() &&
      synced.photoUrls.join() === seen.photoUrls.map(this.photos.urlOf).join();
    return isSame ? synced : seen;
  }
}
