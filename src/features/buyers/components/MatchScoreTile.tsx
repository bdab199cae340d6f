import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { isOverBudget, type ScoredMatch } from '@domain/matches';

export function MatchScoreTile({ match }: { match: ScoredMatch }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const tone = match.isDismissed || isOverBudget(match) ? 'slate' : 'emerald';
  return (
    <Column align="center" justify="center" style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Text variant="heading" color={tone}>
        {match.score}
      </Text>
      <Text variant="badge" color={tone} style={styles.unit}>
        {t('buyers.matches.scoreUnit')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 50, minHeight: 50, paddingHorizontal: 4, borderRadius: RADII.iconButton },
  unit: { marginTop: -3 },
});
