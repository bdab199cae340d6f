import { t } from 'i18next';
import { useCallback } from 'react';
import { hideToast, showToast } from '@/components/Toast';
import { useSession } from '@/session/useSession';
import { UNDO_TIMEOUT_MS, type SyncEngine } from '@/sync/SyncEngine';
import { playSuccessHaptic } from '@/utils/haptics';
import type { MutationRequest } from '@domain/mutations/types';
import { useErrorHandler } from './useErrorHandler';

interface SubmitOptions {
  /** Shown in a toast after the change is saved. */
  message?: string;
  /** Like `message`, with an Undo button. */
  undoMessage?: string;
}

/** Saves one user action. Resolves to false after it has shown why the action was not saved. */
export type SubmitMutations = (
  requests: readonly MutationRequest[],
  options?: SubmitOptions,
) => Promise<boolean>;

async function undoLastAction(engine: SyncEngine): Promise<void> {
  if (await engine.undoLastAction()) hideToast();
  else showToast({ message: t('common.undoTooLate'), isError: true });
}

export function useSubmitMutations(): SubmitMutations {
  const { engine } = useSession();
  const handleError = useErrorHandler();
  return useCallback(
    async (requests, { message, undoMessage } = {}) => {
      try {
        await engine.submitMutations(requests, { isUndoable: undoMessage !== undefined });
      } catch (error) {
        handleError(error);
        return false;
      }
      playSuccessHaptic();
      const undoAction = {
        label: t('common.undo'),
        onPress: () => undoLastAction(engine).catch(handleError),
      };
      if (undoMessage) showToast({ message: undoMessage, action: undoAction, durationMs: UNDO_TIMEOUT_MS });
      else if (message) showToast({ message });
      else hideToast();
      return true;
    },
    [engine, handleError],
  );
}
