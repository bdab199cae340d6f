import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { MissingRecordScreen } from '@/components/States';
import { SequenceTimeline } from '@/features/pipeline/components/SequenceTimeline';
import { useDeletableRecord } from '@/features/pipeline/hooks/useDeletableRecord';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { ConsentNotice } from '../components/ConsentNotice';
import { LeadHeader } from '../components/LeadHeader';
import { LeadHero } from '../components/LeadHero';
import { LeadOutcomeCard } from '../components/LeadOutcomeCard';
import { useLeadMenus } from '../hooks/useLeadMenus';
import { useLeadSummary } from '../hooks/useLeadSummary';

export function LeadScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [lead, deleteRecord] = useDeletableRecord(useLeadSummary(id));
  const requirePro = useProGuard('prospecting');
  const { openCloseMenu, openConsentMenu } = useLeadMenus();
  const refreshControl = useSyncRefreshControl();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!lead) return <MissingRecordScreen title={t('prospecting.missingTitle')} />;

  const footer = lead.status !== 'converted' && (
    <Row gap={12} align="stretch">
      {lead.closeReason === null && (
        <Button
          variant="secondary"
          label={t('prospecting.closure.action')}
          onPress={requirePro(() => openCloseMenu(lead))}
        />
      )}
      <Button
        flex={1}
        label={t('prospecting.conversion.action')}
        onPress={requirePro(() => router.navigate(`/leads/${id}/convert`))}
      />
    </Row>
  );

  return (
    <Screen
      header={<LeadHeader lead={lead} onDelete={deleteRecord} />}
      footer={footer}
      refreshControl={refreshControl}
    >
      <ReadOnlyBanner module="prospecting" />
      <OfflineBanner />
      <LeadHero lead={lead} />
      <LeadOutcomeCard lead={lead} />
      {lead.currentStep && lead.contact.consentStatus === 'unknown' && (
        <ConsentNotice
          action={{
            label: t('prospecting.consent.recordShort'),
            onPress: requirePro(() => openConsentMenu(lead)),
          }}
        />
      )}
      <SequenceTimeline
        title={t('prospecting.sequenceTitle')}
        steps={lead.steps}
        contact={lead.contact}
        isExpanded={isExpanded}
      />
      <Button
        variant="text"
        size="small"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t(isExpanded ? 'prospecting.hideAdvice' : 'prospecting.showAdvice')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Screen>
  );
}
