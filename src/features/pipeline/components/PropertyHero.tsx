import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/Hero';
import { Column, Row } from '@/components/Layout';
import { StepBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import { useToday } from '@/utils/clock';
import { isOpenStage } from '@domain/pipeline';
import type { Property } from '@domain/records';
import { FUNNEL_STAGES } from '../propertyLists';
import { describeCommission, describePropertyStatus, describeStageProgress } from '../propertyTexts';

/** The screen's header truncates a longer title on a small phone, so the hero repeats it in full. */
const MAX_HEADER_TITLE_LENGTH = 20;

export function PropertyHero({ property }: { property: Property }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const stageIndex = FUNNEL_STAGES.indexOf(property.stage);
  const stageLabel = t(`terms.stage.${property.stage}`);
  const isOpen = isOpenStage(property.stage);
  return (
    <HeroCard gap={12}>
      {property.title.length > MAX_HEADER_TITLE_LENGTH && (
        <Text variant="bodyStrong" color="onHero">{`${property.title}, ${property.city}`}</Text>
      )}
      <Column gap={2}>
        <Text variant="caption" color="heroCaption">
          {t('pipeline.askingPrice')}
        </Text>
        <Text variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(property.price)}
        </Text>
      </Column>
      <StepBar
        label={t('pipeline.stageProgress', { stage: stageLabel })}
        stepColors={FUNNEL_STAGES.map((_, index) => (index <= stageIndex ? 'heroGraphic' : 'heroTrack'))}
      />
      <Row wrap gap={4} justify="space-between">
        <Text variant="bodyStrong" color="onHero">
          {isOpen ? stageLabel : describePropertyStatus(property, today)}
        </Text>
        <Text variant="caption" color="heroCaption">
          {isOpen ? describeStageProgress(property, today) : describeCommission(property, today)}
        </Text>
      </Row>
    </HeroCard>
  );
}
