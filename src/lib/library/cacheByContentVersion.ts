import type { SqlDatabase } from '@/services/types';

/**
 * Runs `readValue` once for each content version, because an update replaces the file behind
 * `library`. Concurrent callers share one read, and a failed read is not cached.
 */
export function cacheByContentVersion<Value>(readValue: (library: SqlDatabase) => Promise<Value>) {
  const cache = new WeakMap<SqlDatabase, { version: number | undefined; value: Promise<Value> }>();
  return async (library: SqlDatabase): Promise<Value> => {
    const meta = await library.getFirst<{ version: number }>('SELECT version FROM content_meta');
    const cacheEntry = cache.get(library);
    if (cacheEntry && cacheEntry.version === meta?.version) return cacheEntry.value;
    const value = readValue(library);
    cache.set(library, { version: meta?.version, value });
    value.catch(() => cache.delete(library));
    return value;
  };
}
