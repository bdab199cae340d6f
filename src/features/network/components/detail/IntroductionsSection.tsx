import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import type { Contact } from '@domain/records';
import { openContact } from '../../contactRoutes';

const PAGE_SIZE = 10;

export function IntroductionsSection({ contacts }: { contacts: readonly Contact[] }): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (contacts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('network.detail.introductions')} count={contacts.length} />
      <ListCard>
        {contacts.slice(0, visibleCount).map((contact) => (
          <ListRow
            key={contact.id}
            title={contact.name}
            caption={t(`terms.segment.${contact.segment}`)}
            leading={<ContactAvatar contact={contact} size={40} />}
            hasChevron
            onPress={() => openContact(contact.id)}
          />
        ))}
        {contacts.length > visibleCount && (
          <Button
            variant="text"
            label={t('network.detail.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  );
}
