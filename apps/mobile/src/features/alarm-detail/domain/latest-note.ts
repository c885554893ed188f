import type { Alarm, Hold, LogbookEntry } from '@fault-tracker/contract';

export interface Note {
  text: string;
  authorId: string | null;
  at: string;
}

/** The last thing that anyone wrote on the alarm, but for the hold it is on. */
export function latestNoteOf(
  alarm: Alarm,
  entries: readonly LogbookEntry[],
  hold: Hold | null,
): Note | undefined {
  const notes: Note[] = [
    ...alarm.events.map((event) => ({
      text:
        event.kind === 'held' && event !== hold
          ? event.reason
          : ('note' in event && event.note) || '',
      authorId: event.actorId,
      at: event.at,
    })),
    ...entries.map(({ text, authorId, createdAt: at }) => ({
      text,
      authorId,
      at,
    })),
  ];
  return notes
    .filter(({ text }) => text.trim())
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .at(-1);
}
