import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/useTheme';
import { Column, Row } from './Layout';
import { Text } from './Text';

export const TIMELINE_MARKER_SIZE = 32;

interface TimelineItemProps {
  /** A round element of `TIMELINE_MARKER_SIZE`. */
  marker: ReactNode;
  title: string;
  isMuted?: boolean;
  dateLabel: string;
  dateColor?: ColorName;
  isLast: boolean;
  children?: ReactNode;
}

/** Stack the items without a gap, as in `<Card gap={0}>`. */
export function TimelineItem({
  marker,
  title,
  isMuted,
  dateLabel,
  dateColor,
  isLast,
  children,
}: TimelineItemProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={12} align="stretch">
      <Column align="center">
        {marker}
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column flex={1} gap={2} style={[styles.content, !isLast && styles.spacedContent]}>
        <Row gap={8} align="baseline">
          <Text variant={isMuted ? 'body' : 'bodyStrong'} color={isMuted ? 'secondary' : 'text'} flex={1}>
            {title}
          </Text>
          <Text variant={dateColor ? 'label' : 'caption'} color={dateColor ?? 'secondary'}>
            {dateLabel}
          </Text>
        </Row>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, minHeight: 10, marginVertical: 2, backgroundColor: colors.track },
  content: { paddingTop: 5 },
  spacedContent: { paddingBottom: 12 },
}));
