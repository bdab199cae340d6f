import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { useStartOutreach } from '@/features/tasks/hooks/useStartOutreach';
import { getUnavailableReason } from '@/features/tasks/outreach';
import { SPACING } from '@/theme/tokens';
import type { Contact } from '@domain/records';

export function BuyerContactCard({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const startOutreach = useStartOutreach();
  const unavailableReason = getUnavailableReason(contact, 'whatsapp');
  const isReachable = unavailableReason === null;
  const { name } = contact;
  return (
    <ListCard>
      <ListRow
        title={name}
        caption={isReachable ? t('buyers.detail.openContact') : t(`tasks.unavailable.${unavailableReason}`)}
        leading={<ContactAvatar contact={contact} />}
        onPress={() => router.navigate(`/contacts/${contact.id}`)}
        actions={
          <>
            <IconButton
              shape="round"
              variant="neutral"
              icon="call-outline"
              label={t('buyers.detail.call', { name })}
              disabled={!isReachable}
              onPress={() => startOutreach({ contact, channel: 'call' })}
            />
            <IconButton
              shape="round"
              variant={isReachable ? 'soft' : 'neutral'}
              icon="logo-whatsapp"
              label={t('tasks.whatsAppLabel', { name })}
              disabled={!isReachable}
              onPress={() => startOutreach({ contact, channel: 'whatsapp' })}
            />
          </>
        }
      />
      {contact.notes !== '' && (
        <Text variant="caption" numberOfLines={3} style={{ margin: SPACING.rowPadding }}>
          {contact.notes}
        </Text>
      )}
    </ListCard>
  );
}
