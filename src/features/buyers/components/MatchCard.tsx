import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/i18n/formatters';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import type { ScoredMatch } from '@domain/matches';
import type { Contact } from '@domain/records';
import { getCriterionLabels, type CriterionLabel } from '../criterionLabels';
import { MatchActions } from './MatchActions';
import { MatchScoreTile } from './MatchScoreTile';

const STATUS_TONES: Record<CriterionLabel['status'], Tone> = {
  met: 'emerald',
  missed: 'amber',
  blank: 'slate',
};

export function MatchCard({ match, contact }: { match: ScoredMatch; contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { property, score } = match;
  const caption = `${formatMoney(property.price)} · ${t(`terms.stage.${property.stage}`)}`;
  return (
    <Card gap={0} style={styles.card}>
      <ListRow
        title={property.title}
        caption={caption}
        label={[property.title, t('buyers.matches.scoreLabel', { score }), caption].join(', ')}
        leading={<MatchScoreTile match={match} />}
        hasChevron
        onPress={() => router.navigate(`/properties/${property.id}`)}
      />
      <Column gap={12} style={styles.body}>
        <Row gap={6} wrap>
          {getCriterionLabels(match).map(({ status, label }, index) => (
            <Badge
              key={index}
              label={label}
              tone={STATUS_TONES[status]}
              icon={status === 'met' ? 'checkmark' : undefined}
            />
          ))}
        </Row>
        <MatchActions match={match} contact={contact} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: 4 },
  body: { paddingHorizontal: SPACING.rowPadding, paddingBottom: SPACING.rowPadding },
});
