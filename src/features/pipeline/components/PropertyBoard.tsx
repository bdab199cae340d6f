import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { NoResults } from '@/components/States';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useFormatters } from '@/i18n/formatters';
import { useCollection } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { FOLLOW_UP_DAYS, isOpenStage } from '@domain/pipeline';
import { STAGES, type Property, type Stage } from '@domain/records';
import { STAGE_ICONS } from '../appearance';
import {
  filterByStage,
  getInitialStage,
  searchProperties,
  sortProperties,
  sumPrices,
} from '../propertyLists';
import { CardList } from './CardList';
import { ColumnPager } from './ColumnPager';
import { PipelineHeader } from './PipelineHeader';
import { PropertyCard } from './PropertyCard';

function StageColumn({ stage, properties }: { stage: Stage; properties: Property[] }): ReactNode {
  const { t } = useTranslation();
  const value = useFormatters().formatCompactMoney(sumPrices(properties));
  const dayCount = FOLLOW_UP_DAYS[stage];
  return (
    <CardList
      items={properties}
      renderCard={(property) => <PropertyCard property={property} />}
      header={
        <SectionHeader
          title={t(`pipeline.stageCount.${stage}`, { count: properties.length })}
          caption={dayCount === null ? value : t('pipeline.stageSummary', { value, dayCount })}
        />
      }
      emptyState={
        <NoResults
          icon={STAGE_ICONS[stage]}
          title={t('pipeline.emptyStageTitle')}
          message={t(`pipeline.emptyStage.${stage}`)}
        />
      }
    />
  );
}

function SearchResults({ properties, query }: { properties: Property[]; query: string }): ReactNode {
  const { t } = useTranslation();
  const results = searchProperties(properties, useCollection('contacts'), query);
  return (
    <CardList
      items={results}
      filterKey={query}
      renderCard={(property) => <PropertyCard property={property} hasStageBadge />}
      header={<SectionHeader title={t('pipeline.resultCount', { count: results.length })} />}
      emptyState={<NoResults />}
    />
  );
}

export function PropertyBoard(): ReactNode {
  const { t } = useTranslation();
  const { formatCompactMoney } = useFormatters();
  const today = useToday();
  const propertiesById = useCollection('properties');
  const properties = useMemo(() => sortProperties(propertiesById.values()), [propertiesById]);
  const [selectedStage, setSelectedStage] = useState(() => getInitialStage(properties, today));
  const [query, setQuery] = useState<string | null>(null);
  const openProperties = properties.filter(({ stage }) => isOpenStage(stage));

  const header = (
    <PipelineHeader
      section="pipeline"
      subtitle={t('pipeline.summary', {
        count: openProperties.length,
        value: formatCompactMoney(sumPrices(openProperties)),
      })}
      search={{ query, onChange: setQuery }}
      onAdd={() => router.navigate({ pathname: '/properties/new', params: { stage: selectedStage } })}
    >
      <ReadOnlyBanner module="pipeline" />
    </PipelineHeader>
  );

  return (
    <Screen isScrollable={false} header={header}>
      {query === null ? (
        <ColumnPager
          options={STAGES.map((stage) => ({
            value: stage,
            label: t(`terms.stage.${stage}`),
            count: filterByStage(properties, stage).length,
          }))}
          value={selectedStage}
          onChange={setSelectedStage}
          renderColumn={(stage) => (
            <StageColumn stage={stage} properties={filterByStage(properties, stage)} />
          )}
        />
      ) : (
        <SearchResults properties={properties} query={query} />
      )}
    </Screen>
  );
}
