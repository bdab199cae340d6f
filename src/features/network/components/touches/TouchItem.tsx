import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { openSheet } from '@/components/sheets/sheetStore';
import { Text } from '@/components/Text';
import { TIMELINE_MARKER_SIZE, TimelineItem } from '@/components/Timeline';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/i18n/formatters';
import type { Touch } from '@domain/records';
import { CHANNEL_APPEARANCES } from './channelAppearances';
import { EditTouchSheet } from './EditTouchSheet';

interface TouchItemProps {
  touch: Touch;
  isLast: boolean;
  /** Omit it to show the whole note. */
  noteLineCount?: number;
}

export function TouchItem({ touch, isLast, noteLineCount }: TouchItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const title =
    touch.channel === 'other' ? t('network.history.unknownChannel') : t(`terms.channel.${touch.channel}`);
  const dateLabel = formatDate(touch.localDate);
  return (
    <Touchable
      label={[title, dateLabel, touch.note].filter(Boolean).join(', ')}
      accessibilityHint={t('network.touch.editTitle')}
      hitSlop={{ bottom: isLast ? 12 : 0 }}
      onPress={() => openSheet((closeSheet) => <EditTouchSheet touch={touch} onClose={closeSheet} />)}
    >
      <TimelineItem
        marker={
          <IconTile {...CHANNEL_APPEARANCES[touch.channel]} shape="round" size={TIMELINE_MARKER_SIZE} />
        }
        title={title}
        dateLabel={dateLabel}
        isLast={isLast}
      >
        {touch.note !== '' && (
          <Text variant="caption" color="secondary" numberOfLines={noteLineCount}>
            {touch.note}
          </Text>
        )}
      </TimelineItem>
    </Touchable>
  );
}
