import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { LeadSummary } from '../leadSummaries';
import { describeLeadOutcome } from '../leadTexts';

export function LeadOutcomeCard({ lead }: { lead: LeadSummary }): ReactNode {
  const { t } = useTranslation();
  const hasProperty = lead.propertyId !== null;
  if (lead.status === 'active') return null;
  return (
    <ListCard>
      {lead.status === 'converted' ? (
        <ListRow
          title={describeLeadOutcome(lead)}
          caption={t(hasProperty ? 'prospecting.openProperty' : 'pipeline.missingTitle')}
          leading={<IconTile icon="document-text" tone="violet" />}
          hasChevron={hasProperty}
          onPress={hasProperty ? () => router.navigate(`/properties/${lead.propertyId}`) : undefined}
        />
      ) : (
        <ListRow
          title={describeLeadOutcome(lead)}
          caption={t('prospecting.outcome.closedHint')}
          lineCount={0}
          leading={<IconTile icon="archive" />}
        />
      )}
    </ListCard>
  );
}
