import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { getAppLocale } from '@/i18n/formatters';
import type { DraftTone } from '@domain/drafts';
import type { DraftResponse } from '../api/draftsApi';
import type { DraftTopic } from '../draftTopics';
import { useDraftRequest } from './useDraftRequest';

interface DraftTextOptions {
  contactId: string;
  topic: DraftTopic;
  tone: DraftTone;
  canRequest: boolean;
}

export interface DraftText {
  text: string;
  isLoading: boolean;
  error: Error | null;
  isEdited: boolean;
  /** The edited text of every topic and tone. */
  editedTexts: string[];
  setText: (text: string) => void;
  /** Replaces the text, including an edit, when the request succeeds. */
  requestNextVersion: () => Promise<void>;
}

/** Keeps the draft and the edit of each topic and tone, so that returning to one costs no AI use and loses nothing. */
export function useDraftText({ contactId, topic, tone, canRequest }: DraftTextOptions): DraftText {
  const instanceId = useId();
  const { mutateAsync: requestDraft } = useDraftRequest();
  const [edits, setEdits] = useState<Record<string, string | undefined>>({});
  const draftKey = `${topic.purpose}/${tone}`;
  const editedText = edits[draftKey];

  const query = useQuery({
    queryKey: ['draft', instanceId, draftKey],
    queryFn: ({ client, queryKey }) =>
      requestDraft({
        contactId,
        tone,
        purpose: topic.purpose,
        ...(topic.purpose === 'sequence_step' ? { taskId: topic.taskId } : { propertyId: topic.propertyId }),
        locale: getAppLocale(),
        previousBody: client.getQueryData<DraftResponse>(queryKey)?.body,
      }),
    enabled: canRequest && editedText === undefined,
    staleTime: Infinity,
  });
  const draftedText = query.data?.body ?? '';

  function setEdit(text: string | undefined): void {
    setEdits((previousEdits) => ({ ...previousEdits, [draftKey]: text }));
  }

  return {
    text: editedText ?? draftedText,
    isLoading: query.isFetching,
    error: query.isFetching ? null : query.error,
    isEdited: Boolean(editedText),
    editedTexts: Object.values(edits).filter((text) => text !== undefined),
    setText: (text) => setEdit(text === query.data?.body ? undefined : text),
    requestNextVersion: async () => {
      const { isSuccess } = await query.refetch();
      if (isSuccess) setEdit(undefined);
    },
  };
}
