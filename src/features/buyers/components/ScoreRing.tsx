import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressRing } from '@/components/Progress';
import { Text } from '@/components/Text';
import { MAX_BUYER_SCORE } from '@domain/buyerScore';
import { getScoreLevel, SCORE_LEVEL_COLORS } from '../appearance';

export function ScoreRing({ score, size = 48 }: { score: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressRing
      progress={score / MAX_BUYER_SCORE}
      label={t('buyers.scoreLabel', { score })}
      color={SCORE_LEVEL_COLORS[getScoreLevel(score)]}
      size={size}
    >
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.15}>
        {score}
      </Text>
    </ProgressRing>
  );
}
