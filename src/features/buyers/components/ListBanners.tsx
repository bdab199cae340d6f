import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/Layout';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { SPACING } from '@/theme/tokens';

/** The header of a list of buyers or matches. `children` are further banners. */
export function ListBanners({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Column gap={SPACING.cardGap}>
      <ReadOnlyBanner module="buyers" />
      <OfflineBanner />
      {children}
      {/* Adds one gap below the banners, and none when there is no banner. */}
      <View />
    </Column>
  );
}
