import type { KeyValueStorage, SecretStorage } from '../../src/domain/platform';

export function createMemorySecretStorage(initialSecret: string | null = null): SecretStorage {
  let stored = initialSecret;
  return {
    read: async () => stored,
    async write(secret) {
      stored = secret;
    },
    async clear() {
      stored = null;
    },
  };
}

export function createMemoryStorage(): KeyValueStorage {
  const entries = new Map<string, string>();
  return {
    readEntries: async prefix => [...entries].filter(([key]) => key.startsWith(prefix)),
    async write(key, value) {
      entries.set(key, value);
    },
    remove: async keys => keys.forEach(key => entries.delete(key)),
  };
}
