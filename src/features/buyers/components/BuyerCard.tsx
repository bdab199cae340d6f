import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { TextLink } from '@/components/TextLink';
import { SPACING } from '@/theme/tokens';
import { FINANCING_TONES, URGENCY_TONES } from '../appearance';
import type { BuyerSummary } from '../buyerSummaries';
import { describeSearch } from '../buyerTexts';
import { ScoreRing } from './ScoreRing';

export function BuyerCard({ buyer, contact, matchCount }: BuyerSummary): ReactNode {
  const { t } = useTranslation();
  const { id, score, financing, urgency } = buyer;
  const search = describeSearch(buyer);
  return (
    <Card gap={0} style={styles.card}>
      <ListRow
        title={contact.name}
        caption={search}
        label={[contact.name, t('buyers.scoreLabel', { score }), search].join(', ')}
        // The key stops a recycled list cell from animating away from the previous buyer's score.
        leading={<ScoreRing key={id} score={score} />}
        hasChevron
        onPress={() => router.navigate(`/buyers/${id}`)}
      />
      {buyer.archivedAt === null ? (
        <Row gap={8} style={styles.footer}>
          <Row flex={1} gap={6} wrap>
            {financing && (
              <Badge label={t(`buyers.financing.${financing}`)} tone={FINANCING_TONES[financing]} />
            )}
            {urgency && <Badge label={t(`buyers.urgency.${urgency}`)} tone={URGENCY_TONES[urgency]} />}
            {!financing && !urgency && <Badge label={t('buyers.unqualified')} />}
          </Row>
          <TextLink
            label={t('buyers.matchCount', { count: matchCount })}
            color={matchCount > 0 ? 'primary' : 'secondary'}
            onPress={() => router.navigate(`/buyers/${id}?tab=matches`)}
          />
        </Row>
      ) : (
        <Row style={styles.footer}>
          <Badge icon="archive-outline" label={t('buyers.archived')} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: 4 },
  footer: { paddingHorizontal: SPACING.rowPadding, paddingBottom: SPACING.rowPadding },
});
