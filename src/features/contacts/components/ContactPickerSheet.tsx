import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { NoResults } from '@/components/States';
import { Text } from '@/components/Text';
import { useCollection } from '@/sync/hooks';
import { SIZES } from '@/theme/tokens';
import { formatPhoneNumber } from '@/utils/phone';
import { searchContacts, sortContactsByName } from '../contactSearch';
import type { ContactSelection } from '../contactSelection';
import { useSearchIndexing } from '../hooks/useSearchIndexing';
import { ContactAvatar } from './ContactAvatar';
import { NewContactSheet } from './NewContactSheet';

const MAX_VISIBLE_CONTACT_COUNT = 20;

export interface ContactPickerOptions {
  /** Offers to create a contact in place. */
  canCreate?: boolean;
  excludedContactId?: string;
}

interface ContactPickerSheetProps extends ContactPickerOptions {
  title: string;
  onSelect: (selection: ContactSelection) => void;
}

export function ContactPickerSheet({
  title,
  canCreate,
  excludedContactId,
  onSelect,
}: ContactPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const contacts = useCollection('contacts');
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(canCreate && contacts.size === 0);
  const sortedContacts = useMemo(
    () => sortContactsByName(contacts.values()).filter(({ id }) => id !== excludedContactId),
    [contacts, excludedContactId],
  );
  const results = searchContacts(sortedContacts, query);
  const hiddenCount = results.length - MAX_VISIBLE_CONTACT_COUNT;
  useSearchIndexing(sortedContacts);

  if (isCreating) return <NewContactSheet initialName={query} onSelect={onSelect} />;
  return (
    <>
      <SheetHeader
        title={title}
        trailing={
          canCreate && (
            <Button
              size="small"
              variant="soft"
              icon="add"
              label={t('contacts.pickerCreate')}
              onPress={() => setIsCreating(true)}
            />
          )
        }
      />
      <SearchField value={query} onChangeText={setQuery} placeholder={t('contacts.pickerSearch')} />
      {/* The minimum height keeps the search field still while the results change. */}
      <Column gap={12} style={{ minHeight: 10 * SIZES.listRow }}>
        {sortedContacts.length === 0 && (
          <NoResults
            icon="people"
            title={t('contacts.pickerEmptyTitle')}
            message={t('contacts.pickerEmptyMessage')}
          />
        )}
        {sortedContacts.length > 0 && results.length === 0 && <NoResults />}
        {results.length > 0 && (
          <ListCard>
            {results.slice(0, MAX_VISIBLE_CONTACT_COUNT).map((contact) => (
              <ListRow
                key={contact.id}
                title={contact.name}
                caption={[
                  t(`terms.segment.${contact.segment}`),
                  contact.phoneE164 && formatPhoneNumber(contact.phoneE164),
                ]
                  .filter(Boolean)
                  .join(' · ')}
                leading={<ContactAvatar contact={contact} size={40} />}
                onPress={() => onSelect({ id: contact.id })}
              />
            ))}
          </ListCard>
        )}
        {hiddenCount > 0 && (
          <Text variant="caption" color="secondary" align="center">
            {t('contacts.pickerMore', { count: hiddenCount })}
          </Text>
        )}
      </Column>
    </>
  );
}
