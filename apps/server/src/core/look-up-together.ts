import { Turns } from './turns';

/**
 * Looks keys up with one read at a time; those asked for meanwhile share the
 * next. So each caller gets the result of a read begun after they asked.
 */
export function lookUpTogether<Value>(
  read: (keys: string[]) => Promise<Map<string, Value>>,
) {
  const turns = new Turns();
  let next: { keys: string[]; found: Promise<Map<string, Value>> } | undefined;
  return async (key: string): Promise<Value | undefined> => {
    if (!next) {
      const keys: string[] = [];
      const found = turns.take('', () => {
        next = undefined;
        return read(keys);
      });
      next = { keys, found };
    }
    next.keys.push(key);
    return (await next.found).get(key);
  };
}
