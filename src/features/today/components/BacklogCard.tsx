import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useCollection } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import type { DueTask } from '@domain/dueTasks';
import { buildBacklogSpreadRequests } from '../backlog';

export function BacklogCard({ cadenceTasks }: { cadenceTasks: DueTask[] }): ReactNode {
  const { t } = useTranslation();
  const contacts = useCollection('contacts');
  const today = useToday();
  const submitMutations = useSubmitMutations();
  const requests = useMemo(
    () => buildBacklogSpreadRequests(cadenceTasks, contacts, today),
    [cadenceTasks, contacts, today],
  );
  if (requests.length === 0) return null;

  function spreadBacklog(): Promise<boolean> {
    return submitMutations(requests, { undoMessage: t('today.backlogToast', { count: requests.length }) });
  }

  return (
    <Card>
      <Row gap={12} align="flex-start">
        <IconTile icon="calendar" tone="amber" />
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong">{t('today.backlogTitle', { count: cadenceTasks.length })}</Text>
          <Text variant="caption" color="secondary">
            {t('today.backlogMessage')}
          </Text>
        </Column>
      </Row>
      <Button size="small" variant="soft" label={t('today.backlogAction')} onPress={spreadBacklog} />
    </Card>
  );
}
