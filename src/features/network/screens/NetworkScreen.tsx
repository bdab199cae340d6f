import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { searchContacts } from '@/features/contacts/contactSearch';
import { useSearchIndexing } from '@/features/contacts/hooks/useSearchIndexing';
import { useRemainingContactCount } from '@/features/plans/hooks/useEntitlements';
import { openPaywall } from '@/features/plans/paywallRoute';
import { useCollection } from '@/sync/hooks';
import { ContactFilters } from '../components/list/ContactFilters';
import { ContactList } from '../components/list/ContactList';
import { EmptyContactList } from '../components/list/EmptyContactList';
import { EmptyNetwork } from '../components/list/EmptyNetwork';
import { NetworkHeader } from '../components/list/NetworkHeader';
import { SelectionActions } from '../components/list/SelectionActions';
import { SelectionHeader } from '../components/list/SelectionHeader';
import { filterBySegment, sortContacts, type SortOrder } from '../contactList';
import { useListSelection } from '../hooks/useListSelection';
import { useSegmentFilter } from '../hooks/useSegmentFilter';

export function NetworkScreen(): ReactNode {
  const contacts = useCollection('contacts');
  const remainingContactCount = useRemainingContactCount();
  const [sortOrder, setSortOrder] = useState<SortOrder>('dueDate');
  const [query, setQuery] = useState('');
  const [segmentFilter, setSegmentFilter] = useSegmentFilter();
  const { selectedIds, startSelection, endSelection, setSelected } = useListSelection();

  const sortedContacts = useMemo(() => sortContacts(contacts.values(), sortOrder), [contacts, sortOrder]);
  const searchResults = useMemo(() => searchContacts(sortedContacts, query), [sortedContacts, query]);
  const listedContacts = useMemo(
    () => filterBySegment(searchResults, segmentFilter),
    [searchResults, segmentFilter],
  );
  const selectedContacts = useMemo(
    () => selectedIds && sortedContacts.filter(({ id }) => selectedIds.has(id)),
    [sortedContacts, selectedIds],
  );
  useSearchIndexing(sortedContacts);

  function addContact(): void {
    if (remainingContactCount === 0) openPaywall('contactLimit');
    else
      router.navigate(segmentFilter === 'all' ? '/contacts/new' : `/contacts/new?segment=${segmentFilter}`);
  }

  const defaultHeader = (
    <NetworkHeader
      contacts={sortedContacts}
      sortOrder={sortOrder}
      onSortOrderChange={setSortOrder}
      onStartSelection={startSelection}
      onAddContact={addContact}
    />
  );
  if (contacts.size === 0) return <EmptyNetwork header={defaultHeader} />;

  const selectionHeader = selectedContacts && (
    <SelectionHeader
      selectedContacts={selectedContacts}
      listedContacts={listedContacts}
      onSelectedChange={setSelected}
      onClose={endSelection}
    />
  );
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={selectionHeader ?? defaultHeader}
      footer={selectedContacts && <SelectionActions contacts={selectedContacts} onComplete={endSelection} />}
    >
      <ContactFilters
        query={query}
        onQueryChange={setQuery}
        segmentFilter={segmentFilter}
        onSegmentFilterChange={setSegmentFilter}
        searchResults={searchResults}
      />
      <ContactList
        contacts={listedContacts}
        scrollResetKey={[sortOrder, segmentFilter, query].join()}
        selectedIds={selectedIds}
        onSelectedChange={setSelected}
        emptyState={
          <EmptyContactList
            query={query}
            segmentFilter={segmentFilter}
            searchResultCount={searchResults.length}
            onClearSegmentFilter={() => setSegmentFilter('all')}
            onAddContact={addContact}
          />
        }
      />
    </Screen>
  );
}
