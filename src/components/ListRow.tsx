import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { SIZES, SPACING } from '@/theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  titleColor?: ColorName;
  /** A string, or nested `Text` elements together with a `label`. */
  caption?: ReactNode;
  captionColor?: ColorName;
  /** The line limit of the title and of the caption. 0 is no limit. */
  lineCount?: number;
  leading?: ReactNode;
  /** Passive content, such as a badge. It is part of the pressable area. */
  trailing?: ReactNode;
  /** Controls of their own. They are outside the pressable area, so screen readers reach them. */
  actions?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  caption,
  captionColor = 'secondary',
  lineCount = 2,
  leading,
  trailing,
  actions,
  hasChevron,
  onPress,
  label,
  ...touchableProps
}: ListRowProps): ReactNode {
  const style = [styles.content, { minHeight: caption ? SIZES.listRow : 56 }];
  const content = (
    <>
      {leading}
      <Column flex={1} gap={1}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color={captionColor} numberOfLines={lineCount}>
            {caption}
          </Text>
        )}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          label={label ?? (typeof caption === 'string' ? `${title}, ${caption}` : title)}
          onPress={onPress}
          style={style}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {Boolean(actions) && (
        <Row gap={6} style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: 10,
  },
  actions: { paddingRight: SPACING.rowPadding, paddingVertical: 4 },
});
