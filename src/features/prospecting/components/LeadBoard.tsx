import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { NoResults } from '@/components/States';
import { CardList } from '@/features/pipeline/components/CardList';
import { ColumnPager } from '@/features/pipeline/components/ColumnPager';
import { PipelineHeader } from '@/features/pipeline/components/PipelineHeader';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useRecords } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { LEAD_STATUSES, type LeadStatus } from '@domain/leads';
import {
  filterByStatus,
  isLeadDue,
  searchLeads,
  selectLeadSummaries,
  type LeadSummary,
} from '../leadSummaries';
import { LeadCard } from './LeadCard';

const STATUS_ICONS = { active: 'flame', converted: 'document-text', closed: 'archive' } as const;

function renderLeadCard(lead: LeadSummary): ReactNode {
  return <LeadCard lead={lead} />;
}

function StatusColumn({ status, leads }: { status: LeadStatus; leads: LeadSummary[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <CardList
      items={leads}
      renderCard={renderLeadCard}
      emptyState={
        <NoResults
          icon={STATUS_ICONS[status]}
          title={t(`prospecting.emptyStatus.${status}.title`)}
          message={t(`prospecting.emptyStatus.${status}.message`)}
        />
      }
    />
  );
}

function SearchResults({ leads, query }: { leads: LeadSummary[]; query: string }): ReactNode {
  const { t } = useTranslation();
  const results = searchLeads(leads, query);
  return (
    <CardList
      items={results}
      filterKey={query}
      renderCard={renderLeadCard}
      header={<SectionHeader title={t('pipeline.resultCount', { count: results.length })} />}
      emptyState={<NoResults />}
    />
  );
}

export function LeadBoard(): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const leads = useMemo(() => selectLeadSummaries(records, today), [records, today]);
  const [selectedStatus, setSelectedStatus] = useState<LeadStatus>('active');
  const [query, setQuery] = useState<string | null>(null);
  const activeLeads = filterByStatus(leads, 'active');
  const dueCount = activeLeads.filter((lead) => isLeadDue(lead, today)).length;

  function openLeadForm(): void {
    // The new lead must be in view on return.
    setSelectedStatus('active');
    router.navigate('/leads/new');
  }

  const header = (
    <PipelineHeader
      section="prospecting"
      subtitle={t('prospecting.summary', { count: activeLeads.length, dueCount })}
      search={{ query, onChange: setQuery }}
      onAdd={openLeadForm}
    >
      <ReadOnlyBanner module="prospecting" />
    </PipelineHeader>
  );

  return (
    <Screen isScrollable={false} header={header}>
      {query === null ? (
        <ColumnPager
          options={LEAD_STATUSES.map((status) => ({
            value: status,
            label: t(`prospecting.status.${status}`),
            count: filterByStatus(leads, status).length,
          }))}
          value={selectedStatus}
          onChange={setSelectedStatus}
          renderColumn={(status) => <StatusColumn status={status} leads={filterByStatus(leads, status)} />}
        />
      ) : (
        <SearchResults leads={leads} query={query} />
      )}
    </Screen>
  );
}
