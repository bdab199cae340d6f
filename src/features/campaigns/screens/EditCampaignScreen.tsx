import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { CampaignComposer } from '../components/CampaignComposer';
import { MessagePreview } from '../components/MessagePreview';
import { CampaignFallbackScreen } from '../components/QueryStates';
import { useInitialDraft } from '../hooks/useInitialDraft';

export function EditCampaignScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { hasProAccess } = useEntitlements();
  const query = useInitialDraft(id);

  if (query.data === undefined) return <CampaignFallbackScreen query={query} />;
  if (query.data === null) return <Redirect href={`/campaigns/${id}`} />;
  if (hasProAccess) return <CampaignComposer key={id} initialDraft={query.data} />;
  return (
    <Screen header={<Header title={t('campaigns.status.draft')} />}>
      <ReadOnlyBanner module="campaigns" />
      <MessagePreview content={query.data.content} />
    </Screen>
  );
}
