import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { openMenu, type MenuItem } from '@/components/sheets/openMenu';
import { MissingRecordScreen } from '@/components/States';
import type { PressHandler } from '@/components/Touchable';
import { useDeletableRecord } from '@/features/pipeline/hooks/useDeletableRecord';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useRecordsSelector } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import type { Buyer, Contact } from '@domain/records';
import { findRecord } from '@domain/recordSet';
import { describeSearch } from '../buyerTexts';
import { MatchesTab } from '../components/MatchesTab';
import { ProfileTab } from '../components/ProfileTab';
import { useBuyerMatches } from '../hooks/useBuyerMatches';
import { useToggleArchive } from '../hooks/useToggleArchive';

interface BuyerDetailProps {
  buyer: Buyer;
  contact: Contact;
  tab: 'profile' | 'matches';
  onDelete: PressHandler;
}

function BuyerDetail({ buyer, contact, tab, onDelete }: BuyerDetailProps): ReactNode {
  const { t } = useTranslation();
  const requirePro = useProGuard('buyers');
  const toggleArchive = useToggleArchive(buyer);
  const { matches, activeMatchCount } = useBuyerMatches(buyer);
  const editBuyer = requirePro(() => router.navigate(`/buyers/${buyer.id}/edit`));

  function openActionMenu(): Promise<void> {
    const archiveItem: MenuItem =
      buyer.archivedAt === null
        ? {
            label: t('buyers.detail.archive'),
            caption: t('buyers.detail.archiveCaption'),
            icon: 'archive',
            onSelect: toggleArchive,
          }
        : { label: t('buyers.detail.reactivate'), icon: 'arrow-undo', onSelect: toggleArchive };
    const deleteItem: MenuItem = {
      label: t('buyers.detail.delete'),
      icon: 'trash',
      isDestructive: true,
      onSelect: requirePro(onDelete),
    };
    return openMenu({ title: contact.name, items: [archiveItem, deleteItem] });
  }

  const header = (
    <>
      <Header title={contact.name} subtitle={describeSearch({ ...buyer, roomsMin: null })}>
        <IconButton icon="create-outline" label={t('common.edit')} onPress={editBuyer} />
        <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={openActionMenu} />
      </Header>
      <View style={styles.tabs}>
        <SegmentedControl
          options={[
            { value: 'profile', label: t('buyers.detail.profileTab') },
            { value: 'matches', label: t('buyers.detail.matchesTab', { count: activeMatchCount }) },
          ]}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} isScrollable={tab === 'profile'}>
      {tab === 'profile' ? (
        <ProfileTab buyer={buyer} contact={contact} onEdit={editBuyer} />
      ) : (
        <MatchesTab buyer={buyer} contact={contact} matches={matches} />
      )}
    </Screen>
  );
}

export function BuyerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const [buyer, deleteRecord] = useDeletableRecord(useRecordsSelector((records) => records.buyers.get(id)));
  const contact = useRecordsSelector((records) => findRecord(records.contacts, buyer?.contactId));

  function deleteBuyer(name: string): Promise<void> {
    return deleteRecord({
      request: { type: 'buyer.delete', input: { id } },
      title: t('buyers.detail.deleteTitle'),
      message: t('buyers.detail.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      undoMessage: t('buyers.detail.deletedToast'),
    });
  }

  if (!buyer || !contact) return <MissingRecordScreen title={t('buyers.missingTitle')} />;
  return (
    <BuyerDetail
      buyer={buyer}
      contact={contact}
      tab={tab === 'matches' ? tab : 'profile'}
      onDelete={() => deleteBuyer(contact.name)}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
