import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { useRecordsSelector } from '@/sync/hooks';
import type { CampaignRecipient } from '../api/campaignsApi';
import { STATUS_TONES } from '../appearance';

export function RecipientRow({ contactId, status, reason }: CampaignRecipient): ReactNode {
  const { t } = useTranslation();
  const contact = useRecordsSelector(({ contacts }) =>
    contactId === null ? undefined : contacts.get(contactId),
  );
  return (
    <ListRow
      title={contact?.name ?? t('campaigns.report.deletedContact')}
      titleColor={contact ? 'text' : 'secondary'}
      caption={reason === null ? contact?.email : t(`campaigns.reason.${reason}`)}
      captionColor={status === 'failed' ? 'red' : 'secondary'}
      lineCount={reason === null ? 1 : 3}
      aria-valuetext={t(`campaigns.recipientStatus.${status}`)}
      leading={
        contact ? <ContactAvatar contact={contact} size={40} /> : <IconTile icon="person" shape="round" />
      }
      trailing={<Badge label={t(`campaigns.recipientStatus.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={contact && (() => router.navigate(`/contacts/${contact.id}`))}
    />
  );
}
