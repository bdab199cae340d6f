import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/tokens';
import { useToday } from '@/utils/clock';
import { useCoachState } from '../hooks/useCoachState';
import { CoachStatusRow } from './CoachStatusRow';
import { SuggestionRow } from './SuggestionRow';

export function CoachCard(): ReactNode {
  const { t } = useTranslation();
  const { suggestions, status, retryLoading } = useCoachState(useToday());
  return (
    <Card gap={0} style={styles.card}>
      <Row gap={6} style={styles.header}>
        <Icon name="sparkles" size={18} color="primary" />
        <Text role="heading" variant="heading" flex={1}>
          {t('coach.title')}
        </Text>
        {suggestions.length > 0 && (
          <Text variant="caption" color="secondary">
            {t('coach.ideaCount', { count: suggestions.length })}
          </Text>
        )}
      </Row>
      {suggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.task.id} suggestion={suggestion} />
      ))}
      <CoachStatusRow status={status} retryLoading={retryLoading} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.rowPadding, paddingTop: SPACING.rowPadding, paddingBottom: 10 },
  header: { marginBottom: 4 },
});
