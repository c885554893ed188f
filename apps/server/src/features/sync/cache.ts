import { LRUCache } from 'lru-cache';

/** Long enough for all of an organisation's phones to ask after one change. */
const KEPT_MS = 2000;
const MAX_RESULTS = 1000;

/** Shares reads, since every change makes many phones ask the same questions. */
export class ReadCache {
  readonly #results = new LRUCache<string, Promise<unknown>>({
    max: MAX_RESULTS,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });

  /** The key must name everything that the result depends on. */
  share<Value>(keyParts: unknown[], read: () => Promise<Value>) {
    const key = JSON.stringify(keyParts);
    const known = this.#results.get(key);
    if (known) return known as Promise<Value>;
    const result = read();
    this.#results.set(key, result);
    result.catch(() => this.#results.delete(key));
    return result;
  }
}
