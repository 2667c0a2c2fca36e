import type { Language } from '@menkou/contract';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../domain/platform';

const STORAGE_KEY = 'preferences';

export interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
  isBiometricLockOn: boolean;
}

/** Settings of the device rather than of a member. */
export function createPreferences({ storage, locale }: Platform) {
  const store = createStore<Preferences>(() => ({
    language: locale.startsWith('zh') ? 'zh-TW' : 'en',
    theme: 'system',
    isBiometricLockOn: false,
  }));

  return {
    store,
    async load(): Promise<void> {
      for (const [, json] of await storage.readEntries(STORAGE_KEY)) {
        store.setState(JSON.parse(json));
      }
    },
    async update(changes: Partial<Preferences>): Promise<void> {
      store.setState(changes);
      await storage.write(STORAGE_KEY, JSON.stringify(store.getState()));
    },
  };
}
