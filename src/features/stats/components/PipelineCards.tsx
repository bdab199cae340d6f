import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { TitledCard } from '@/components/TitledCard';
import { useFormatters } from '@/i18n/formatters';
import type { ColorName } from '@/theme/colors';
import { LEAD_STATUSES, type LeadStatus } from '@domain/leads';
import type { PipelineFunnel, ProspectingStats } from '../pipelineStats';
import { BarList } from './BarList';

const LEAD_STATUS_COLORS: Record<LeadStatus, ColorName> = {
  active: 'warning',
  converted: 'accent',
  closed: 'outline',
};

export function FunnelCard({ funnel }: { funnel: PipelineFunnel }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (funnel.propertyCount === 0) return null;
  return (
    <TitledCard
      title={t('stats.funnel.title')}
      subtitle={t('stats.funnel.subtitle')}
      trailing={funnel.lostCount > 0 && <Badge label={t('stats.funnel.lost', { count: funnel.lostCount })} />}
    >
      <BarList
        variant="funnel"
        rows={funnel.stages.map(({ stage, propertyCount }) => ({
          label: t(`terms.stage.${stage}`),
          valueText: formatNumber(propertyCount),
          share: propertyCount / funnel.propertyCount,
          color: stage === 'sold' ? 'primary' : 'chartMuted',
        }))}
      />
    </TitledCard>
  );
}

export function ProspectingCard({
  leadCount,
  leadCountByStatus,
  conversionRate,
}: ProspectingStats): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  if (leadCount === 0) return null;
  return (
    <TitledCard
      title={t('stats.prospecting.title')}
      subtitle={t('stats.prospecting.subtitle', { count: leadCount })}
      trailing={
        <Badge
          label={t('stats.prospecting.rate', { percent: formatPercent(conversionRate) })}
          tone={conversionRate > 0 ? 'emerald' : 'slate'}
        />
      }
    >
      <BarList
        rows={LEAD_STATUSES.map((status) => ({
          label: t(`prospecting.status.${status}`),
          valueText: formatNumber(leadCountByStatus[status]),
          share: leadCountByStatus[status] / leadCount,
          color: LEAD_STATUS_COLORS[status],
        }))}
      />
    </TitledCard>
  );
}
