import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/Hero';
import { Column, Row } from '@/components/Layout';
import { ProgressBar, ProgressRing } from '@/components/Progress';
import { Text } from '@/components/Text';
import { calculateBuyerScoreBreakdown, MAX_BUYER_SCORE, MAX_SCORE_BREAKDOWN } from '@domain/buyerScore';
import type { Buyer } from '@domain/records';
import { getScoreLevel } from '../appearance';

const SCORE_PARTS = ['financing', 'urgency', 'criteria'] as const;

function ScorePart({
  label,
  points,
  maxPoints,
}: {
  label: string;
  points: number;
  maxPoints: number;
}): ReactNode {
  const { t } = useTranslation();
  const pointsText = t('buyers.detail.points', { points, maxPoints });
  return (
    <Column flex={maxPoints} gap={6}>
      <ProgressBar
        progress={points / maxPoints}
        label={`${label}, ${pointsText}`}
        color="heroGraphic"
        trackColor="heroTrack"
      />
      <Column aria-hidden>
        <Text variant="label" color="onHero">
          {pointsText}
        </Text>
        <Text variant="caption" color="heroCaption" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Column>
    </Column>
  );
}

export function ScoreHero({ buyer }: { buyer: Buyer }): ReactNode {
  const { t } = useTranslation();
  const { score } = buyer;
  const breakdown = calculateBuyerScoreBreakdown(buyer);
  return (
    <HeroCard gap={14}>
      <Row gap={12}>
        <Column flex={1}>
          <Text variant="caption" color="heroCaption">
            {t('buyers.detail.scoreTitle')}
          </Text>
          <Text variant="title" color="onHero">
            {buyer.archivedAt === null
              ? t(`buyers.detail.level.${getScoreLevel(score)}`)
              : t('buyers.detail.archivedLevel')}
          </Text>
        </Column>
        <ProgressRing
          progress={score / MAX_BUYER_SCORE}
          label={t('buyers.scoreLabel', { score })}
          color="heroGraphic"
          trackColor="heroTrack"
          size={72}
        >
          <Text variant="title" color="onHero" maxFontSizeMultiplier={1.1}>
            {score}
          </Text>
        </ProgressRing>
      </Row>
      <Row gap={8} align="flex-start">
        {SCORE_PARTS.map((part) => (
          <ScorePart
            key={part}
            label={t(`buyers.detail.scorePart.${part}`)}
            points={breakdown[part]}
            maxPoints={MAX_SCORE_BREAKDOWN[part]}
          />
        ))}
      </Row>
    </HeroCard>
  );
}
