import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOpenDraft } from '@/features/drafts/hooks/useOpenDraft';
import { describeSellerTask } from '@/features/pipeline/sellerTaskTexts';
import { useFormatters } from '@/i18n/formatters';
import { useSession } from '@/session/useSession';
import type { ColorName } from '@/theme/colors';
import { useToday } from '@/utils/clock';
import type { DueTask } from '@domain/dueTasks';
import { getTaskRoute } from '../taskRoutes';

const SEPARATOR_WIDTH = 10;

function CaptionPart({ text, highlightColor }: { text: string; highlightColor?: ColorName }): ReactNode {
  return (
    <Row align="flex-start" style={styles.captionPart}>
      <Text variant="caption" color="secondary" align="center" style={styles.separator}>
        ·
      </Text>
      <Text
        variant={highlightColor ? 'label' : 'caption'}
        color={highlightColor ?? 'secondary'}
        numberOfLines={2}
        style={styles.captionText}
      >
        {text}
      </Text>
    </Row>
  );
}

/** A press opens the task's record, and a long press opens an AI draft. */
export function TaskSummary({ task, name }: { task: DueTask; name: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDueDate } = useFormatters();
  const today = useToday();
  const { engine } = useSession();
  const openDraft = useOpenDraft();
  const { contact } = task;
  const subject =
    task.kind === 'cadence' ? t(`terms.segment.${task.contact.segment}`) : describeSellerTask(task);
  const overdueText = task.dueAt < today ? formatDueDate(task.dueAt, today) : null;
  const phoneHint = contact?.phoneE164 === null ? t('tasks.unavailable.missingPhone') : null;
  // The hint replaces a segment's name, so that the caption fits on one line.
  const isSubjectVisible = task.kind !== 'cadence' || phoneHint === null;

  function openTaskDraft(): void {
    if (contact) void openDraft({ contact, task });
  }

  return (
    <Touchable
      label={[name, subject, overdueText, phoneHint].filter(Boolean).join(', ')}
      onPress={() => router.navigate(getTaskRoute(task, engine.getRecords().leads))}
      onLongPress={openTaskDraft}
      accessibilityActions={contact ? [{ name: 'draft', label: t('today.draft') }] : []}
      onAccessibilityAction={openTaskDraft}
      style={styles.summary}
    >
      <Text variant="bodyStrong" numberOfLines={1}>
        {name}
      </Text>
      <Row wrap style={styles.caption}>
        {isSubjectVisible && <CaptionPart text={subject} />}
        {overdueText && <CaptionPart text={overdueText} highlightColor="red" />}
        {phoneHint && <CaptionPart text={phoneHint} highlightColor="primary" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    paddingVertical: 10,
    paddingRight: 4,
    overflow: 'hidden',
  },
  // Moves the first separator of each line outside the summary, which clips it.
  caption: { marginLeft: -SEPARATOR_WIDTH },
  captionPart: { maxWidth: '100%' },
  separator: { width: SEPARATOR_WIDTH, flexShrink: 0 },
  captionText: { flexShrink: 1 },
});
