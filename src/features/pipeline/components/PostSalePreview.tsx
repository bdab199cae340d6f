import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Field } from '@/components/forms/Field';
import { Text } from '@/components/Text';
import { TimelineItem } from '@/components/Timeline';
import { useFormatters } from '@/i18n/formatters';
import { useToday } from '@/utils/clock';
import type { CalendarDate } from '@domain/dates';
import { getShortName } from '@domain/names';
import type { ConsentStatus } from '@domain/records';
import { planPostSaleSteps } from '@domain/sequences';
import { getStepText } from '../sellerTaskTexts';
import { StepMarker } from './StepMarker';

interface PostSalePreviewProps {
  soldAt: CalendarDate;
  seller: { name: string; consentStatus?: ConsentStatus } | null;
}

export function PostSalePreview({ soldAt, seller }: PostSalePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const steps = planPostSaleSteps(soldAt, useToday());
  const name = seller ? getShortName(seller.name) : '';

  if (seller?.consentStatus === 'refused')
    return <Banner icon="hand-left-outline" message={t('pipeline.sale.refusedHint', { name })} />;
  return (
    <Field label={seller ? t('pipeline.sale.preview', { name }) : t('pipeline.sale.previewWithoutName')}>
      <Card gap={0}>
        {steps.map((step, index) => (
          <TimelineItem
            key={step.title}
            marker={<StepMarker step={step} />}
            title={getStepText(step.title, 'title')}
            isMuted={step.status === 'skipped'}
            dateLabel={formatDate(step.dueAt)}
            isLast={index === steps.length - 1}
          >
            {step.status === 'skipped' && (
              <Text variant="caption" color="secondary">
                {t('pipeline.sequence.skipped')}
              </Text>
            )}
          </TimelineItem>
        ))}
      </Card>
    </Field>
  );
}
