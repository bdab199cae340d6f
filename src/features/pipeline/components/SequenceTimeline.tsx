import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TimelineItem } from '@/components/Timeline';
import { useFormatters } from '@/i18n/formatters';
import { useRecords } from '@/sync/hooks';
import { RADII } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { useToday } from '@/utils/clock';
import type { Contact, Task } from '@domain/records';
import { isTaskPending } from '@domain/sequences';
import { getDueTone } from '../appearance';
import { composeStepMessage, getStepText } from '../sellerTaskTexts';
import { isStepActionable, selectCurrentSteps } from '../sequenceSteps';
import { StepActions } from './StepActions';
import { StepMarker } from './StepMarker';

interface SequenceTimelineProps {
  title: string;
  /** In step order. */
  steps: readonly Task[];
  contact: Contact | null;
  /** Shows the advice and the message of every step. */
  isExpanded?: boolean;
}

interface StepItemProps extends Pick<SequenceTimelineProps, 'contact' | 'isExpanded'> {
  step: Task;
  isCurrent: boolean;
  isLast: boolean;
}

function StepMessage({ step, contact }: { step: Task; contact: Contact }): ReactNode {
  const styles = useStyles();
  const records = useRecords();
  return (
    <View style={styles.message}>
      <Text variant="caption" selectable>
        {composeStepMessage(step, contact, records)}
      </Text>
    </View>
  );
}

function StepItem({ step, contact, isCurrent, isExpanded, isLast }: StepItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDueDate } = useFormatters();
  const today = useToday();
  const dueTone = isCurrent ? getDueTone(step.dueAt, today) : undefined;

  function getDateLabel(): string {
    const date = step.completedAt ?? step.dueAt;
    if (step.kind === 'postsale') return formatDate(date, 'shortWithYear');
    return dueTone ? formatDueDate(date, today) : formatDate(date);
  }

  return (
    <TimelineItem
      marker={<StepMarker step={step} isCurrent={isCurrent} />}
      title={getStepText(step.title, 'title')}
      isMuted={!isTaskPending(step) || (!isCurrent && step.dueAt <= today)}
      dateLabel={getDateLabel()}
      dateColor={dueTone}
      isLast={isLast}
    >
      {dueTone && step.kind === 'postsale' && (
        <Text variant="label" color={dueTone}>
          {formatDueDate(step.dueAt, today)}
        </Text>
      )}
      {step.status === 'skipped' && (
        <Text variant="caption" color="secondary">
          {t('pipeline.sequence.skipped')}
        </Text>
      )}
      {(isCurrent || isExpanded) && (
        <Text variant="caption" color="secondary">
          {getStepText(step.title, 'advice')}
        </Text>
      )}
      {isExpanded && contact && <StepMessage step={step} contact={contact} />}
      {isCurrent && isStepActionable(step, today) && <StepActions step={step} />}
    </TimelineItem>
  );
}

export function SequenceTimeline({ title, steps, contact, isExpanded }: SequenceTimelineProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const currentSteps = contact?.consentStatus === 'refused' ? [] : selectCurrentSteps(steps, today);
  const doneCount = steps.filter((step) => step.status === 'done').length;
  return (
    <>
      <SectionHeader
        title={title}
        caption={t('pipeline.sequence.progress', { doneCount, stepCount: steps.length })}
      />
      <Card gap={0}>
        {steps.map((step, index) => (
          <StepItem
            key={step.id}
            step={step}
            contact={contact}
            isCurrent={currentSteps.includes(step)}
            isExpanded={isExpanded}
            isLast={index === steps.length - 1}
          />
        ))}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: { marginVertical: 4, padding: 12, borderRadius: RADII.input, backgroundColor: colors.inset },
}));
