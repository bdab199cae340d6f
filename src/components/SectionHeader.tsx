import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  /** Shown next to the title. */
  count?: number;
  /** Shown at the far end, like `action`. */
  caption?: string;
  action?: TextLinkProps;
}

export function SectionHeader({ title, leading, count, caption, action }: SectionHeaderProps): ReactNode {
  return (
    <Row gap={8} style={styles.header}>
      {leading}
      <Row flex={1} gap={8}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {count !== undefined && <Text color="secondary">{count}</Text>}
      </Row>
      {caption !== undefined && (
        <Text variant="caption" color="secondary" align="right" style={styles.caption}>
          {caption}
        </Text>
      )}
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4, paddingTop: 4 },
  title: { flexShrink: 1 },
  caption: { maxWidth: '60%' },
});
