import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { SPACING } from '@/theme/tokens';

const SECTIONS = ['pipeline', 'prospecting'] as const;

export type PipelineSection = (typeof SECTIONS)[number];

interface PipelineHeaderProps {
  section: PipelineSection;
  subtitle?: string;
  /** `query` is null while the search field is closed. */
  search?: { query: string | null; onChange: (query: string | null) => void };
  onAdd: () => void;
  /** Banners, shown under the section control. */
  children?: ReactNode;
}

export function PipelineHeader({
  section,
  subtitle,
  search,
  onAdd,
  children,
}: PipelineHeaderProps): ReactNode {
  const { t } = useTranslation();
  const requirePro = useProGuard(section);
  return (
    <>
      <Header variant="tab" title={t('common.tabs.pipeline')} subtitle={subtitle}>
        {search && (
          <IconButton
            icon={search.query === null ? 'search-outline' : 'close'}
            label={t(search.query === null ? 'common.search' : 'pipeline.closeSearch')}
            onPress={() => search.onChange(search.query === null ? '' : null)}
          />
        )}
        <IconButton variant="primary" icon="add" label={t(`${section}.add`)} onPress={requirePro(onAdd)} />
      </Header>
      <Column gap={SPACING.cardGap} style={styles.controls}>
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`pipeline.sections.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
        {children}
        <OfflineBanner />
        {search && search.query !== null && (
          <SearchField
            autoFocus
            value={search.query}
            onChangeText={search.onChange}
            placeholder={t(`${section}.searchPlaceholder`)}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
