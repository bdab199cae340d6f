import { useEffect, useEffectEvent, useRef } from 'react';
import { getApiErrorCode } from '@/api/errors';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { useSession } from '@/session/useSession';
import { useIsOnline } from '@/sync/hooks';
import { putDraft, type CampaignContent } from '../api/campaignsApi';
import type { InitialDraft } from '../campaignForm';
import { writeLocalDraft, type LocalDraft } from '../localDrafts';
import { CAMPAIGNS_KEY, LOCAL_DRAFTS_KEY } from './useCampaignQueries';

const AUTOSAVE_DELAY_MS = 500;

type SaveLocation = 'server' | 'phone';

interface DraftStorage {
  /** Falls back to the phone when the server does not take the draft. */
  saveDraft: () => Promise<SaveLocation>;
  discardChanges: () => Promise<void>;
  removeLocalDraft: () => Promise<void>;
}

/** Also saves `content` on the phone shortly after each change. */
export function useDraftStorage(
  { id, localDraft: initialLocalDraft }: InitialDraft,
  content: CampaignContent,
  hasChanges: boolean,
): DraftStorage {
  const { httpClient, queryClient, storage } = useSession();
  const isOnline = useIsOnline();
  const handleError = useErrorHandler();
  const autosaveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function replaceLocalDraft(draft: LocalDraft | null): Promise<void> {
    clearTimeout(autosaveTimer.current);
    await writeLocalDraft(storage, id, draft);
  }

  const saveLocally = (): Promise<void> =>
    replaceLocalDraft({ id, content, updatedAt: new Date().toISOString() });
  const discardChanges = (): Promise<void> => replaceLocalDraft(initialLocalDraft);
  const removeLocalDraft = (): Promise<void> => replaceLocalDraft(null);

  const runAutosave = useEffectEvent(
    () => void (hasChanges ? saveLocally() : discardChanges()).catch(handleError),
  );
  useEffect(() => {
    autosaveTimer.current = setTimeout(() => runAutosave(), hasChanges ? AUTOSAVE_DELAY_MS : 0);
    return () => clearTimeout(autosaveTimer.current);
  }, [content, hasChanges]);

  useEffect(() => () => void queryClient.invalidateQueries({ queryKey: LOCAL_DRAFTS_KEY }), [queryClient]);

  /** Resolves to false after a failure, except for a sent campaign, whose local copy would never be listed. */
  async function saveOnServer(): Promise<boolean> {
    try {
      await putDraft(httpClient, id, content);
    } catch (error) {
      if (getApiErrorCode(error) === 'campaign_not_editable') throw error;
      return false;
    }
    await queryClient.invalidateQueries({ queryKey: CAMPAIGNS_KEY });
    return true;
  }

  async function saveDraft(): Promise<SaveLocation> {
    const isOnServer = isOnline && (await saveOnServer());
    await (isOnServer ? removeLocalDraft() : saveLocally());
    return isOnServer ? 'server' : 'phone';
  }

  return { saveDraft, discardChanges, removeLocalDraft };
}
