import type { ReactNode } from 'react';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Column } from './Layout';

/** Only the drawing. The enclosing control has the role and `aria-checked`. */
export function CheckCircle({ isChecked, size = 26 }: { isChecked: boolean; size?: number }): ReactNode {
  const { colors } = useTheme();
  const stateStyle = isChecked
    ? { backgroundColor: colors.primary }
    : { borderWidth: 1.5, borderColor: colors.outline };
  return (
    <Column
      align="center"
      justify="center"
      style={[{ width: size, height: size, borderRadius: size / 2 }, stateStyle]}
    >
      {isChecked && <Icon name="checkmark" size={size * 0.7} color="onPrimary" />}
    </Column>
  );
}
