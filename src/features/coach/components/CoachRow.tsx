import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable, type PressHandler } from '@/components/Touchable';

export const AVATAR_SIZE = 38;

interface CoachRowProps {
  leading: ReactNode;
  title: string;
  caption: string;
  onPress?: PressHandler;
  /** A control of its own, instead of the chevron. */
  action?: ReactNode;
}

/** Denser than `ListRow`, so that the first tasks of Today stay in view below three suggestions. */
export function CoachRow({ leading, title, caption, onPress, action }: CoachRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column flex={1} gap={1}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={3}>
          {caption}
        </Text>
      </Column>
    </>
  );
  return (
    <Row gap={8}>
      {onPress ? (
        <Touchable label={`${title}, ${caption}`} onPress={onPress} style={[styles.row, styles.content]}>
          {content}
          {!action && <Icon name="chevron-forward" size={18} color="secondary" />}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.content]}>{content}</View>
      )}
      {action}
    </Row>
  );
}

export function CoachRowSkeleton(): ReactNode {
  return (
    <View style={styles.row}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={AVATAR_SIZE / 2} />
      <Column flex={1} gap={8}>
        <Skeleton width="70%" />
        <Skeleton width="50%" height={10} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 49, paddingVertical: 5 },
  content: { flex: 1 },
});
