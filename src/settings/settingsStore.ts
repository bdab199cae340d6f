import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '@/services/interfaces/storage';
import type { Locale } from '@domain/records';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Preferences of this phone. They are not synced. */
export interface Settings {
  language: Locale | 'system';
  theme: 'system' | 'light' | 'dark';
  crashReportsEnabled: boolean;
  reminderEnabled: boolean;
  /** In the phone's time zone. */
  reminderTime: TimeOfDay;
  reminderOfferDismissed: boolean;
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
  reminderTime: { hour: 9, minute: 0 },
  reminderOfferDismissed: false,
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
