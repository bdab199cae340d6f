import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '@/session/useSession';
import { requestDraft, type DraftRequest, type DraftResponse } from '../api/draftsApi';

/** Syncs before the request, so that the server has the records concerned, and after it, for the use count. */
export function useDraftRequest(): UseMutationResult<DraftResponse, Error, DraftRequest> {
  const { engine, httpClient } = useSession();
  return useMutation({
    mutationFn: async (request: DraftRequest) => {
      await engine.flushChanges();
      return requestDraft(httpClient, request);
    },
    onSettled: () => void engine.runSync(),
  });
}
