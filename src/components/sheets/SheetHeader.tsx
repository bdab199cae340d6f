import type { ReactNode } from 'react';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SheetHeader({ title, subtitle, leading, trailing }: SheetHeaderProps): ReactNode {
  return (
    <Row gap={12}>
      {leading}
      <Column flex={1} gap={2}>
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && <Text color="secondary">{subtitle}</Text>}
      </Column>
      {trailing}
    </Row>
  );
}
