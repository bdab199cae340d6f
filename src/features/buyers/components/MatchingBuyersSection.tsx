import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useCollection, useRecordsSelector } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import { isOverBudget, selectPropertyMatches, type ScoredMatch } from '@domain/matches';
import { describeMatchedBuyer } from '../buyerTexts';
import { MatchScoreTile } from './MatchScoreTile';

const COLLAPSED_ROW_COUNT = 3;

function MatchedBuyerRow({ match }: { match: ScoredMatch }): ReactNode {
  const { t } = useTranslation();
  const contact = useRecordsSelector((records) => records.contacts.get(match.buyer.contactId));
  if (!contact) return null;
  const caption = describeMatchedBuyer(match);
  return (
    <ListRow
      title={contact.name}
      caption={caption}
      label={[contact.name, t('buyers.matches.scoreLabel', { score: match.score }), caption].join(', ')}
      leading={<MatchScoreTile match={match} />}
      hasChevron
      onPress={() => router.navigate(`/buyers/${match.buyer.id}?tab=matches`)}
    />
  );
}

function MatchedBuyerList({ matches }: { matches: readonly ScoredMatch[] }): ReactNode {
  if (matches.length === 0) return null;
  return (
    <ListCard>
      {matches.map((match) => (
        <MatchedBuyerRow key={match.buyer.id} match={match} />
      ))}
    </ListCard>
  );
}

export function MatchingBuyersSection({ propertyId }: { propertyId: string }): ReactNode {
  const { t } = useTranslation();
  const property = useRecordsSelector((records) => records.properties.get(propertyId));
  const buyers = useCollection('buyers');
  const storedMatches = useCollection('matches');
  const [isExpanded, setIsExpanded] = useState(false);
  const matches = useMemo(
    () => (property ? selectPropertyMatches({ buyers, matches: storedMatches }, property) : []),
    [buyers, storedMatches, property],
  );
  if (matches.length === 0) return null;

  const visibleMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_ROW_COUNT);
  const overBudgetMatches = visibleMatches.filter(isOverBudget);
  const toggleAction = {
    label: isExpanded
      ? t('buyers.propertySection.showFewer')
      : t('buyers.propertySection.showAll', { count: matches.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Column gap={SPACING.cardGap}>
      <SectionHeader
        title={t('buyers.propertySection.title')}
        action={matches.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      <MatchedBuyerList matches={visibleMatches.filter((match) => !isOverBudget(match))} />
      {overBudgetMatches.length > 0 && (
        <Text role="heading" variant="label" color="secondary" style={styles.subheading}>
          {t('buyers.matches.overBudgetTitle')}
        </Text>
      )}
      <MatchedBuyerList matches={overBudgetMatches} />
    </Column>
  );
}

const styles = StyleSheet.create({ subheading: { paddingHorizontal: 4 } });
