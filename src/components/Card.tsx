import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export function Card({ gap = SPACING.cardGap, style, ...props }: ViewProps & { gap?: number }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, { gap }, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card without padding that draws a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive items look like one `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.cardPadding },
  joinedTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
