import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { StepBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { getDueTone } from '@/features/pipeline/appearance';
import { getStepText } from '@/features/pipeline/sellerTaskTexts';
import { useFormatters } from '@/i18n/formatters';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import { useToday } from '@/utils/clock';
import type { Task } from '@domain/records';
import type { LeadSummary } from '../leadSummaries';
import { describeLeadOutcome, describeLeadProgress } from '../leadTexts';
import { LeadBadge } from './LeadBadge';

export function LeadCard({ lead }: { lead: LeadSummary }): ReactNode {
  const { formatMoney, formatDueDate } = useFormatters();
  const today = useToday();
  const { contact, currentStep } = lead;
  const price = formatMoney(lead.listedPrice);
  const progressText = describeLeadProgress(lead);
  const statusText = currentStep ? getStepText(currentStep.title, 'title') : describeLeadOutcome(lead);
  const dueText = currentStep && formatDueDate(currentStep.dueAt, today);
  const dueTone = currentStep && getDueTone(currentStep.dueAt, today);

  function getStepColor(step: Task): ColorName {
    if (step.status === 'done') return 'accent';
    return step === currentStep && dueTone ? 'warning' : 'track';
  }

  return (
    <Touchable
      label={[contact.name, lead.listingText, price, progressText, statusText, dueText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(`/leads/${lead.id}`)}
    >
      <Card gap={10} style={styles.card}>
        <Row gap={12}>
          <ContactAvatar contact={contact} />
          <Column flex={1} gap={1}>
            <Row gap={8}>
              <Text variant="bodyStrong" flex={1} numberOfLines={1}>
                {contact.name}
              </Text>
              <LeadBadge lead={lead} />
            </Row>
            <Row>
              <Text variant="caption" color="secondary" numberOfLines={1} style={styles.listing}>
                {lead.listingText}
              </Text>
              <Text variant="caption" color="secondary" style={styles.price}>{` · ${price}`}</Text>
            </Row>
          </Column>
        </Row>
        <View aria-hidden>
          <StepBar label={progressText} stepColors={lead.steps.map(getStepColor)} />
        </View>
        <Row gap={8}>
          <Text variant="label" flex={1}>
            {statusText}
          </Text>
          <Text variant={dueTone ? 'label' : 'caption'} color={dueTone ?? 'secondary'}>
            {dueText}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.rowPadding },
  listing: { flexShrink: 1 },
  price: { flexShrink: 0 },
});
