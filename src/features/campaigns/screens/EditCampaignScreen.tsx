import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CampaignComposer } from '../components/CampaignComposer';
import { CampaignFallbackScreen } from '../components/QueryStates';
import { useInitialDraft } from '../hooks/useInitialDraft';

export function EditCampaignScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInitialDraft(id);

  if (query.data === undefined) return <CampaignFallbackScreen query={query} />;
  if (query.data === null) return <Redirect href={`/campaigns/${id}`} />;
  return <CampaignComposer key={id} initialDraft={query.data} />;
}
