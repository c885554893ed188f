import { setImmediate } from 'node:timers/promises';

import { Turns } from './turns';

/**
 * Shares a read among callers with the same key, one read at a time. Each gets
 * the result of a read begun after they asked, which is told all their items.
 */
export function freshReads<Value, Item = void>() {
  const turns = new Turns();
  const waiting = new Map<string, { items: Item[]; result: Promise<Value> }>();
  return (key: string, read: (items: Item[]) => Promise<Value>, item: Item) => {
    let next = waiting.get(key);
    if (!next) {
      const items: Item[] = [];
      const result = turns.take(key, async () => {
        // Requests that came together join in this turn of the event loop.
        await setImmediate();
        waiting.delete(key);
        return read(items);
      });
      waiting.set(key, (next = { items, result }));
    }
    next.items.push(item);
    return next.result;
  };
}
