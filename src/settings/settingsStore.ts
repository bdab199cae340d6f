import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '@/services/interfaces/storage';
import type { Locale } from '@domain/records';

/** Preferences of this phone. They are not synced. */
export interface Settings {
  language: Locale | 'system';
  theme: 'system' | 'light' | 'dark';
  crashReportsEnabled: boolean;
  reminderEnabled: boolean;
  /** Local time of the daily reminder, as `HH:mm`. */
  reminderTime: string;
}

export interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
}

export type SettingsStore = StoreApi<SettingsState>;

const FORMAT_VERSION = 1;

const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  theme: 'system',
  crashReportsEnabled: false,
  reminderEnabled: false,
  reminderTime: '09:00',
};

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const store: SettingsStore = createStore<SettingsState>()(
    persist((): SettingsState => ({ settings: DEFAULT_SETTINGS, isLoaded: false }), {
      name: 'settings',
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      partialize: ({ settings }) => ({ settings }),
      onRehydrateStorage: () => () => store.setState({ isLoaded: true }),
    }),
  );
  return store;
}
