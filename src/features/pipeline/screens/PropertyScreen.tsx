import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { openMenu } from '@/components/sheets/openMenu';
import { MissingRecordScreen } from '@/components/States';
import { MatchingBuyersSection } from '@/features/buyers/components/MatchingBuyersSection';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { useRecords } from '@/sync/hooks';
import type { Property } from '@domain/records';
import { findRecord } from '@domain/recordSet';
import { findPostSaleSequence, selectSequenceTasks } from '@domain/sequences';
import { PropertyHero } from '../components/PropertyHero';
import { openSaleSheet } from '../components/SaleSheet';
import { SellerCard } from '../components/SellerCard';
import { SequenceTimeline } from '../components/SequenceTimeline';
import { StageHistory } from '../components/StageHistory';
import { useDeletableRecord, type Deletion } from '../hooks/useDeletableRecord';
import { useMoveStage } from '../hooks/useMoveStage';
import { describeProperty } from '../propertyTexts';

interface PropertyHeaderProps {
  property: Property;
  onDelete: (deletion: Deletion) => Promise<void>;
}

function PropertyHeader({ property, onDelete }: PropertyHeaderProps): ReactNode {
  const { t } = useTranslation();
  const requirePro = useProGuard('pipeline');
  const { id, title } = property;
  const isSold = property.stage === 'sold';

  function deleteProperty(): Promise<void> {
    return onDelete({
      request: { type: 'property.delete', input: { id } },
      title: t('pipeline.deletion.title', { title }),
      message: t(isSold ? 'pipeline.deletion.soldMessage' : 'pipeline.deletion.message'),
      confirmLabel: t('common.delete'),
      undoMessage: t('pipeline.deletion.toast'),
    });
  }

  function openActionMenu(): Promise<void> {
    const saleLabel = t(isSold ? 'pipeline.sale.correctionTitle' : 'pipeline.sale.title');
    return openMenu({
      title,
      items: [
        { label: saleLabel, icon: 'key', tone: 'emerald', onSelect: () => openSaleSheet(property) },
        {
          label: t('pipeline.deletion.action'),
          icon: 'trash',
          isDestructive: true,
          onSelect: deleteProperty,
        },
      ],
    });
  }

  return (
    <Header title={title} subtitle={describeProperty(property)}>
      <IconButton
        icon="create-outline"
        label={t('pipeline.form.editTitle')}
        onPress={requirePro(() => router.navigate(`/properties/${id}/edit`))}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={requirePro(openActionMenu)}
      />
    </Header>
  );
}

export function PropertyScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useRecords();
  const [property, deleteRecord] = useDeletableRecord(records.properties.get(id));
  const requirePro = useProGuard('pipeline');
  const openStageMenu = useMoveStage();
  const refreshControl = useSyncRefreshControl();
  if (!property) return <MissingRecordScreen title={t('pipeline.missingTitle')} />;

  const sequence = findPostSaleSequence(records, id);
  const postSaleSteps = sequence ? selectSequenceTasks(records, sequence.id) : [];
  return (
    <Screen
      header={<PropertyHeader property={property} onDelete={deleteRecord} />}
      footer={
        <Button
          variant={property.stage === 'sold' ? 'secondary' : 'primary'}
          icon="arrow-forward"
          label={t('pipeline.move.action')}
          onPress={requirePro(() => openStageMenu(property))}
        />
      }
      refreshControl={refreshControl}
    >
      <ReadOnlyBanner module="pipeline" />
      <OfflineBanner />
      <PropertyHero property={property} />
      <SellerCard property={property} postSaleSteps={postSaleSteps} />
      {sequence && (
        <SequenceTimeline
          title={t('pipeline.postsale.title')}
          steps={postSaleSteps}
          contact={findRecord(records.contacts, sequence.contactId)}
        />
      )}
      <MatchingBuyersSection propertyId={id} />
      <StageHistory property={property} />
    </Screen>
  );
}
