import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { CheckCircle } from '@/components/CheckCircle';
import { ListRow } from '@/components/ListRow';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import type { AudienceEntry } from '@domain/campaignAudience';

interface AudienceRowProps extends AudienceEntry {
  isChecked: boolean;
  onToggle: () => void;
}

export function AudienceRow({ contact, blockReason, isChecked, onToggle }: AudienceRowProps): ReactNode {
  const { t } = useTranslation();
  if (blockReason !== null)
    return (
      <ListRow
        title={contact.name}
        titleColor="secondary"
        caption={t(`campaigns.reason.${blockReason}`)}
        leading={<Avatar name={contact.name} tone="slate" size={40} />}
        hasChevron
        onPress={() => router.navigate(`/contacts/${contact.id}`)}
      />
    );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={contact.name}
      caption={contact.email}
      lineCount={1}
      leading={<ContactAvatar contact={contact} size={40} />}
      trailing={<CheckCircle isChecked={isChecked} />}
      onPress={onToggle}
    />
  );
}
