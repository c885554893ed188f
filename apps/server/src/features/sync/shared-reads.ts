// Every change makes all of an organisation's phones ask the same questions.

const KEPT_MS = 1000;

/** Shares the result of a read whose key says all that the result depends on. */
export function sharedResults() {
  const results = new Map<string, Promise<unknown>>();
  return <Value>(
    keyParts: unknown[],
    read: () => Promise<Value>,
  ): Promise<Value> => {
    const key = JSON.stringify(keyParts);
    const known = results.get(key);
    if (known) return known as Promise<Value>;
    const result = read();
    results.set(key, result);
    const forget = () => results.delete(key);
    result.then(() => setTimeout(forget, KEPT_MS).unref(), forget);
    return result;
  };
}
