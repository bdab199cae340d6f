import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap, flex, align, justify, style, ...props }: LayoutProps): ReactNode {
  return <View style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} {...props} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
