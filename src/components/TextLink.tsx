import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/colors';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress: PressHandler;
  color?: ColorName;
}

export function TextLink({ label, onPress, color = 'primary' }: TextLinkProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} hitSlop={{ top: 13, bottom: 13, left: 8, right: 8 }}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
