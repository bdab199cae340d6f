import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { openPaywall, type PaywallReason } from '@/features/plans/paywallRoute';
import { capitalizeFirstLetter } from '@/i18n/formatters';
import type { ErrorCode } from '@/sync/errorCodes';
import type { OutboxEntry } from '@/sync/Outbox';
import { useToday } from '@/utils/clock';
import { isRetryable, useEntryActions } from '../hooks/useEntryActions';
import { describeMutation } from '../mutationDescriptions';
import type { FindRecordName } from '../recordNames';
import { formatTimestamp } from '../timestamps';
import { MutationSummary } from './MutationSummary';

/** One entry of an import holds up to 500 mutations. */
const INITIAL_MUTATION_COUNT = 2;
const MUTATION_PAGE_SIZE = 20;

const PAYWALL_REASONS: Partial<Record<ErrorCode, PaywallReason>> = {
  plan_required: 'general',
  contact_limit_reached: 'contactLimit',
};

function RejectionReason({ code }: { code: ErrorCode }): ReactNode {
  const { t } = useTranslation();
  const { hasProAccess } = useEntitlements();
  const paywallReason = PAYWALL_REASONS[code];
  if (!paywallReason) return <Banner icon="alert-circle-outline" tone="red" message={t(`errors.${code}`)} />;
  if (hasProAccess) {
    return <Banner icon="lock-open-outline" tone="emerald" message={t('unsyncedChanges.planAllowsRetry')} />;
  }
  return (
    <Banner
      icon="lock-closed-outline"
      message={t(`errors.${code}`)}
      action={{ label: t('plans.seePlans'), onPress: () => openPaywall(paywallReason) }}
    />
  );
}

function RejectionActions({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { retryEntries, discardEntries } = useEntryActions();
  return (
    <Row gap={8}>
      <Button
        size="small"
        variant="secondary"
        flex={1}
        label={t('unsyncedChanges.discard')}
        onPress={() => discardEntries([entry])}
      />
      {isRetryable(entry) && (
        <Button
          size="small"
          variant="soft"
          flex={1}
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retryEntries([entry])}
        />
      )}
    </Row>
  );
}

interface EntryCardProps {
  entry: OutboxEntry;
  findRecordName: FindRecordName;
}

export function EntryCard({ entry, findRecordName }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { mutations, rejectionCode, sequenceNumber } = entry;
  const [visibleCount, setVisibleCount] = useRecyclingState(INITIAL_MUTATION_COUNT, [sequenceNumber]);
  const hiddenCount = mutations.length - visibleCount;

  return (
    <Card>
      <Row gap={8} justify="space-between" wrap>
        {rejectionCode === null ? (
          <Badge icon="time-outline" tone="amber" label={t('unsyncedChanges.pending')} />
        ) : (
          <Badge icon="alert-circle-outline" tone="red" label={t('unsyncedChanges.rejected')} />
        )}
        {mutations[0] && (
          <Text variant="caption" color="secondary">
            {capitalizeFirstLetter(formatTimestamp(mutations[0].occurredAt, today))}
          </Text>
        )}
      </Row>
      {mutations.slice(0, visibleCount).map((mutation) => (
        <MutationSummary key={mutation.id} {...describeMutation(mutation, findRecordName)} />
      ))}
      {hiddenCount > 0 && (
        <Button
          size="small"
          variant="text"
          label={t('unsyncedChanges.showMore', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + MUTATION_PAGE_SIZE)}
        />
      )}
      {rejectionCode !== null && (
        <>
          <RejectionReason code={rejectionCode} />
          <RejectionActions entry={entry} />
        </>
      )}
    </Card>
  );
}
