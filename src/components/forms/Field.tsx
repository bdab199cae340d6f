import type { ReactNode } from 'react';
import { RADII, SIZES } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only, where the placeholder already says it. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  flex?: number;
}

/** A label above `children`, and the error or hint below. */
export function Field({
  label,
  isLabelHidden,
  error,
  hint,
  flex,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6} flex={flex}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="red">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface InputFrameProps {
  isFocused?: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function InputFrame({ isFocused, hasError, children }: InputFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      gap={8}
      style={[styles.frame, (isFocused || hasError) && styles.emphasized, hasError && styles.invalid]}
    >
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    minHeight: SIZES.input,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  emphasized: { borderWidth: 2, borderColor: colors.primary, paddingHorizontal: 13, paddingVertical: 0 },
  invalid: { borderColor: tones.red.text },
}));
