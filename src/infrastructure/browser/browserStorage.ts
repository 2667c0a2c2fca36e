import type { KeyValueStorage, SecretStorage } from '../../domain/platform';

/** Both stores live in localStorage, under keys that start with `namespace`. */
export function createBrowserStorage(namespace: string): {
  storage: KeyValueStorage;
  secretStorage: SecretStorage;
} {
  const tokensKey = `${namespace}tokens`;
  return {
    storage: {
      readEntries: async prefix =>
        Object.entries<string>(localStorage)
          .filter(([key]) => key.startsWith(namespace + prefix))
          .map(([key, value]) => [key.slice(namespace.length), value]),
      write: async (key, value) => localStorage.setItem(namespace + key, value),
      remove: async keys => keys.forEach(key => localStorage.removeItem(namespace + key)),
    },
    secretStorage: {
      read: async () => localStorage.getItem(tokensKey),
      write: async secret => localStorage.setItem(tokensKey, secret),
      clear: async () => localStorage.removeItem(tokensKey),
    },
  };
}
