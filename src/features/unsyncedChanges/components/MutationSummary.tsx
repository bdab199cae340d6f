import type { ReactNode } from 'react';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADII } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import type { MutationDescription } from '../mutationDescriptions';

export function MutationSummary({ action, subject, fields }: MutationDescription): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={8}>
      <Column gap={1}>
        <Text variant="bodyStrong">{subject ?? action}</Text>
        {subject !== null && (
          <Text variant="caption" color="secondary">
            {action}
          </Text>
        )}
      </Column>
      {fields.length > 0 && (
        <Column gap={6} style={styles.fields}>
          {fields.map(({ label, value }) => (
            <Row key={label} gap={12} align="flex-start">
              <Text variant="caption" color="secondary" flex={2}>
                {label}
              </Text>
              <Text variant="caption" flex={3} selectable>
                {value}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fields: { padding: 12, borderRadius: RADII.input, backgroundColor: colors.inset },
}));
