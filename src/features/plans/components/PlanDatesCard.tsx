import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import { useProfile } from '@/sync/hooks';
import { useClock } from '@/utils/clock';
import { getLocalDate } from '@/utils/localDates';
import type { Timestamp } from '@domain/dates';
import { listPlanEnds } from '../planStatus';

function DateRow({ label, timestamp }: { label: string; timestamp: Timestamp }): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <Row accessible gap={8}>
      <Text color="secondary" flex={1}>
        {label}
      </Text>
      <Text variant="bodyStrong">{formatDate(getLocalDate(timestamp), 'shortWithYear')}</Text>
    </Row>
  );
}

export function PlanDatesCard(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const now = useClock((clock) => clock.now);
  return (
    <Card>
      <DateRow label={t('plans.details.createdAt')} timestamp={profile.createdAt} />
      {listPlanEnds(profile).map(({ field, endsAt }) => (
        <DateRow
          key={field}
          label={t(`plans.details.${field}.${endsAt > now ? 'future' : 'past'}`)}
          timestamp={endsAt}
        />
      ))}
    </Card>
  );
}
