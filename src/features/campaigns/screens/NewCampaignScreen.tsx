import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSession } from '@/session/useSession';
import { createId } from '@/utils/ids';
import type { Campaign } from '../api/campaignsApi';
import { selectDefaultSegment, type InitialDraft } from '../campaignForm';
import { CampaignComposer } from '../components/CampaignComposer';
import { getCampaignKey } from '../hooks/useCampaignQueries';

/** The `sourceId` parameter copies the segment and the text of a campaign that is already loaded. */
export function NewCampaignScreen(): ReactNode {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  const { engine, queryClient } = useSession();

  const [initialDraft] = useState((): InitialDraft => {
    const source = sourceId ? queryClient.getQueryData<Campaign>(getCampaignKey(sourceId)) : undefined;
    const content = {
      segment: source?.segment ?? selectDefaultSegment([...engine.getRecords().contacts.values()]),
      subject: source?.subject ?? '',
      body: source?.body ?? '',
      excludedContactIds: [],
    };
    return { id: createId(), content, localDraft: null };
  });

  return <CampaignComposer initialDraft={initialDraft} />;
}
