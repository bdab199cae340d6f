import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { LockedModule } from '@/features/plans/components/LockedModule';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { useSession } from '@/session/useSession';
import { createId } from '@/utils/ids';
import type { Campaign } from '../api/campaignsApi';
import { selectDefaultSegment, type InitialDraft } from '../campaignForm';
import { CampaignComposer } from '../components/CampaignComposer';
import { getCampaignKey } from '../hooks/useCampaignQueries';

/** The `sourceId` parameter copies the segment and the text of a campaign that is already loaded. */
export function NewCampaignScreen(): ReactNode {
  const { t } = useTranslation();
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  const { engine, queryClient } = useSession();
  const { hasProAccess } = useEntitlements();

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

  if (hasProAccess) return <CampaignComposer initialDraft={initialDraft} />;
  return (
    <Screen header={<Header title={t('campaigns.title')} />}>
      <LockedModule module="campaigns" />
    </Screen>
  );
}
