import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { TIMELINE_MARKER_SIZE, TimelineItem } from '@/components/Timeline';
import { useFormatters } from '@/i18n/formatters';
import type { Property } from '@domain/records';
import { STAGE_ICONS, STAGE_TONES } from '../appearance';

export function StageHistory({ property: { stageHistory, soldAt } }: { property: Property }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <SectionHeader title={t('pipeline.history')} />
      <Card gap={0}>
        {[...stageHistory].reverse().map(({ stage, date, mutationId }, index) => (
          <TimelineItem
            key={mutationId}
            marker={
              <IconTile
                icon={STAGE_ICONS[stage]}
                tone={STAGE_TONES[stage]}
                shape="round"
                size={TIMELINE_MARKER_SIZE}
              />
            }
            title={t(`terms.stage.${stage}`)}
            // The history holds the day that a sale was entered, which can differ from `soldAt`.
            dateLabel={formatDate(index === 0 && soldAt !== null ? soldAt : date)}
            isLast={index === stageHistory.length - 1}
          />
        ))}
      </Card>
    </>
  );
}
