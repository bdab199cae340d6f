import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { ProgressRing } from '@/components/Progress';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';

interface ImportProgressProps {
  savedCount: number;
  totalCount: number;
}

export function ImportProgress({ savedCount, totalCount }: ImportProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const progress = savedCount / totalCount;
  const label = t('contactImport.progress.count', { savedCount, totalCount });
  return (
    <Screen header={<Header variant="close" title={t('contactImport.title')} />}>
      <Column flex={1} gap={24} align="center" justify="center">
        <ProgressRing size={132} progress={progress} label={label}>
          <Text variant="title">{formatPercent(progress)}</Text>
        </ProgressRing>
        <Column gap={8}>
          <Text role="heading" variant="title" align="center">
            {t('contactImport.progress.title')}
          </Text>
          <Text color="secondary" align="center">
            {label}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}
