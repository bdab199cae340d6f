import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/runtime';
import { useRequiredContext } from '@/utils/useRequiredContext';
import type { Session, SessionState } from './SessionManager';

export const SessionContext = createContext<Session | null>(null);

/** Only for screens behind sign-in. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState(): SessionState {
  return useStore(useRuntime().sessionManager.store);
}
