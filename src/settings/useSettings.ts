import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/runtime';
import type { Settings, SettingsState } from './settingsStore';

export function useSettings(): SettingsState & { updateSettings: (changes: Partial<Settings>) => void } {
  const { settingsStore } = useRuntime();
  const updateSettings = useCallback(
    (changes: Partial<Settings>) => {
      settingsStore.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
    },
    [settingsStore],
  );
  return { ...useStore(settingsStore), updateSettings };
}
