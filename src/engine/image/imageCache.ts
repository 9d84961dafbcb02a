/** About 40 MB of tones and alphas. */
const MAX_CACHED_PIXEL_COUNT = 20_000_000;

interface CacheEntry {
  value: Promise<unknown>;
  pixelCount: number;
}

const entriesByOwner = new WeakMap<object, Map<string, CacheEntry>>();

function evictOldestEntries(entries: Map<string, CacheEntry>): void {
  let pixelCount = 0;
  for (const [key, entry] of [...entries].reverse()) {
    pixelCount += entry.pixelCount;
    if (pixelCount > MAX_CACHED_PIXEL_COUNT) {
      entries.delete(key);
    }
  }
}

/** A least-recently-used cache for each `owner`. A failed load is not kept. */
export function loadCached<Value>(
  owner: object,
  key: string,
  pixelCount: number,
  loadValue: () => Promise<Value>,
): Promise<Value> {
  const entries = entriesByOwner.get(owner) ?? new Map<string, CacheEntry>();
  entriesByOwner.set(owner, entries);
  const cached = entries.get(key)?.value as Promise<Value> | undefined;
  const value = cached ?? loadValue();
  if (!cached) {
    value.catch(() => entries.delete(key));
  }
  entries.delete(key);
  entries.set(key, { value, pixelCount });
  evictOldestEntries(entries);
  return value;
}
