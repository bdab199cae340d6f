import { createContext } from 'react';
import { createHttpClient } from './api/httpClient';
import type { Services } from './services/services';
import { SessionManager } from './session/SessionManager';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { useRequiredContext } from './utils/useRequiredContext';

/** The objects that live as long as the process, with or without a view. */
export interface Runtime {
  services: Services;
  sessionManager: SessionManager;
  settingsStore: SettingsStore;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function createRuntime(services: Services, httpClient = createHttpClient(services.apiUrl)): Runtime {
  return {
    services,
    sessionManager: new SessionManager(services, httpClient),
    settingsStore: createSettingsStore(services.storage),
  };
}

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): Services {
  return useRuntime().services;
}
