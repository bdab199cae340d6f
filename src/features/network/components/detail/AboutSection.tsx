import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { useFormatters } from '@/i18n/formatters';
import { useRecordsSelector } from '@/sync/hooks';
import type { Contact } from '@domain/records';
import { findRecord } from '@domain/recordSet';
import { getBirthdayDate } from '../../birthdays';
import { openContact } from '../../contactRoutes';
import { ConsentRow } from './ConsentRow';

export function AboutSection({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const referrer = useRecordsSelector((records) => findRecord(records.contacts, contact.referrerContactId));
  return (
    <>
      <SectionHeader title={t('network.detail.about')} />
      <ListCard>
        {contact.email !== null && (
          <ListRow
            title={contact.email}
            caption={t('contacts.email')}
            lineCount={0}
            leading={<IconTile icon="mail" tone="violet" />}
          />
        )}
        {contact.birthday !== null && (
          <ListRow
            title={formatDate(getBirthdayDate(contact.birthday), 'dayAndMonth')}
            caption={t('network.birthday.title')}
            leading={<IconTile icon="gift" tone="rose" />}
          />
        )}
        {contact.greetingName !== null && (
          <ListRow
            title={contact.greetingName}
            caption={t('network.form.greetingName')}
            leading={<IconTile icon="chatbubble" tone="sky" />}
          />
        )}
        {referrer && (
          <ListRow
            title={referrer.name}
            caption={t('network.detail.referrerCaption')}
            label={`${t('network.referrer')} ${referrer.name}`}
            leading={<ContactAvatar contact={referrer} size={40} />}
            hasChevron
            onPress={() => openContact(referrer.id)}
          />
        )}
        <ConsentRow contact={contact} />
      </ListCard>
    </>
  );
}
