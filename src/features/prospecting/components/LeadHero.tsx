import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/Hero';
import { Column, Row } from '@/components/Layout';
import { ProgressRing } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import { PROSPECTING_DURATION_DAYS } from '@domain/leads';
import type { LeadSummary } from '../leadSummaries';
import { describeConsent, describeLeadProgress } from '../leadTexts';

const RING_SIZE = 80;

export function LeadHero({ lead }: { lead: LeadSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <HeroCard>
      <Row gap={12}>
        <Column flex={1} gap={2}>
          <Text variant="caption" color="heroCaption">
            {lead.listingText}
          </Text>
          <Text variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(lead.listedPrice)}
          </Text>
          <Text variant="caption" color="heroCaption">
            {describeConsent(lead.contact)}
          </Text>
        </Column>
        {lead.status === 'active' && (
          <ProgressRing
            size={RING_SIZE}
            progress={lead.sequenceDay / PROSPECTING_DURATION_DAYS}
            label={describeLeadProgress(lead)}
            color="heroGraphic"
            trackColor="heroTrack"
          >
            <Text variant="caption" color="heroCaption" allowFontScaling={false}>
              {t('prospecting.day')}
            </Text>
            <Text variant="title" color="onHero" allowFontScaling={false}>
              {lead.sequenceDay}
            </Text>
          </ProgressRing>
        )}
      </Row>
    </HeroCard>
  );
}
