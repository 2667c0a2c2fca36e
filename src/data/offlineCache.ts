import { ignoreError } from '../domain/errors';
import type { KeyValueStorage } from '../domain/platform';

const ALL_VERSIONS_PREFIX = 'cache:';
/** Raise the number when a cached reply changes shape. */
const KEY_PREFIX = `${ALL_VERSIONS_PREFIX}1:`;
const MAX_TOTAL_LENGTH = 1_500_000;
const MAX_ENTRY_LENGTH = 400_000;

interface CacheEntry {
  savedAtMs: number;
  data: unknown;
}

export interface OfflineCache {
  read<Data>(key: string): Data | undefined;
  write(key: string, data: unknown): void;
  remove(key: string): void;
}

export async function clearOfflineCache(storage: KeyValueStorage): Promise<void> {
  const entries = await storage.readEntries(ALL_VERSIONS_PREFIX);
  await storage.remove(entries.map(([key]) => key));
}

/** Loads the stored replies into memory, so that screens can read them synchronously. */
export async function openOfflineCache(storage: KeyValueStorage): Promise<OfflineCache> {
  const stored = (await storage.readEntries(KEY_PREFIX)).map(([storageKey, json]) => {
    const entry: CacheEntry = JSON.parse(json);
    return { ...entry, key: storageKey.slice(KEY_PREFIX.length), length: json.length };
  });
  // A Map iterates in insertion order, so its first entry is the least recently written.
  const entries = new Map(
    stored.sort((a, b) => a.savedAtMs - b.savedAtMs).map(entry => [entry.key, entry]),
  );

  function remove(key: string): void {
    if (entries.delete(key)) {
      storage.remove([KEY_PREFIX + key]).catch(ignoreError);
    }
  }

  function evictOldestEntries(): void {
    let totalLength = [...entries.values()].reduce((sum, entry) => sum + entry.length, 0);
    for (const { key, length } of entries.values()) {
      if (totalLength <= MAX_TOTAL_LENGTH) {
        return;
      }
      remove(key);
      totalLength -= length;
    }
  }

  function write(key: string, data: unknown): void {
    const entry: CacheEntry = { savedAtMs: Date.now(), data };
    const json = JSON.stringify(entry);
    if (json.length > MAX_ENTRY_LENGTH) {
      remove(key);
      return;
    }
    entries.delete(key);
    entries.set(key, { ...entry, key, length: json.length });
    evictOldestEntries();
    // A full device loses only the offline copy.
    storage.write(KEY_PREFIX + key, json).catch(ignoreError);
  }

  return { read: <Data>(key: string) => entries.get(key)?.data as Data | undefined, write, remove };
}
