import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import { useRecords } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { useEntitlements } from '../hooks/useEntitlements';
import { getUsageResetDate, summarizeUsage, type Usage, type UsageKind } from '../usage';

const WARNING_SHARE = 0.9;

function UsageMeter({ label, usedCount, limit }: Usage & { label: string }): ReactNode {
  const { t } = useTranslation();
  const used = useFormatters().formatNumber(usedCount);
  const value =
    limit === null ? t('plans.usage.uncapped', { used }) : t('plans.usage.capped', { used, limit });
  return (
    <Column gap={8}>
      <Row gap={8}>
        <Text flex={1}>{label}</Text>
        {limit === 0 ? (
          <Badge icon="lock-closed" label={t('plans.usage.notIncluded')} />
        ) : (
          <Text variant="bodyStrong">{value}</Text>
        )}
      </Row>
      {limit !== null && limit > 0 && (
        <ProgressBar
          progress={usedCount / limit}
          label={`${label}, ${value}`}
          color={usedCount / limit >= WARNING_SHARE ? 'warning' : 'accent'}
        />
      )}
    </Column>
  );
}

export function UsageCard({ kinds }: { kinds: readonly UsageKind[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const entitlements = useEntitlements();
  const today = useToday();
  const usage = summarizeUsage(useRecords(), entitlements, today);
  return (
    <Card gap={10}>
      <Column gap={16}>
        {kinds.map((kind) => (
          <UsageMeter key={kind} label={t(`plans.usage.${kind}`)} {...usage[kind]} />
        ))}
      </Column>
      {entitlements.hasProAccess && entitlements.plan !== 'unlimited' && (
        <Text variant="caption" color="secondary">
          {t('plans.usage.resetsOn', { date: formatDate(getUsageResetDate(today), 'dayAndMonth') })}
        </Text>
      )}
    </Card>
  );
}
