import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { TextLink } from '@/components/TextLink';
import { useOpenDraft } from '@/features/drafts/hooks/useOpenDraft';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { useRecords } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { wrapStoredTask } from '@domain/dueTasks';
import type { Task } from '@domain/records';

export function StepActions({ step }: { step: Task }): ReactNode {
  const { t } = useTranslation();
  const { completeTask, snoozeTask, openWhatsApp } = useTaskActions();
  const openDraft = useOpenDraft();
  const submitMutations = useSubmitMutations();
  const requirePro = useProGuard(step.kind === 'prospecting' ? 'prospecting' : 'pipeline');
  const isDue = step.dueAt <= useToday();
  const task = wrapStoredTask(useRecords(), step);
  const { contact } = task;

  function skipStep(): Promise<boolean> {
    return submitMutations([{ type: 'task.skip', input: { id: step.id } }], {
      undoMessage: t('pipeline.sequence.skippedToast'),
    });
  }

  return (
    <Column gap={16} style={styles.actions}>
      <Row wrap gap={6}>
        <Button
          size="small"
          variant={isDue ? 'primary' : 'soft'}
          icon="logo-whatsapp"
          label={t('terms.channel.whatsapp')}
          disabled={!contact?.phoneE164}
          onPress={requirePro(() => openWhatsApp(task))}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('tasks.done')}
          onPress={requirePro(() => completeTask(task))}
        />
        {/* Snooze counts from today, so it would bring a later step forward. */}
        {isDue && (
          <Button
            size="small"
            variant="secondary"
            label={t('tasks.snooze')}
            onPress={requirePro(() => snoozeTask(task))}
          />
        )}
      </Row>
      <Row wrap gap={20}>
        {contact?.phoneE164 === null && (
          <TextLink
            label={t('tasks.unavailable.missingPhone')}
            onPress={() => router.navigate(`/contacts/${contact.id}/edit`)}
          />
        )}
        {contact && <TextLink label={t('pipeline.aiDraft')} onPress={() => openDraft({ contact, task })} />}
        <TextLink color="secondary" label={t('pipeline.sequence.skip')} onPress={requirePro(skipStep)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { paddingTop: 6, paddingBottom: 8 } });
