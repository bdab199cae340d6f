import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { useFormatters } from '@/i18n/formatters';
import type { ReferrerStats } from '../referrerStats';

function ReferrerRow({ contact, introducedCount, mandateCount, commissionAmount }: ReferrerStats): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const introducedText = t('stats.referrers.introduced', { count: introducedCount });
  const caption =
    mandateCount > 0
      ? `${introducedText} · ${t('stats.referrers.mandates', { count: mandateCount })}`
      : introducedText;
  const commissionText = commissionAmount > 0 ? formatMoney(commissionAmount) : null;
  return (
    <ListRow
      title={contact.name}
      caption={caption}
      label={[contact.name, caption, commissionText].filter(Boolean).join(', ')}
      leading={<ContactAvatar contact={contact} />}
      trailing={
        commissionText && (
          <Text variant="bodyStrong" color="primary">
            {commissionText}
          </Text>
        )
      }
      onPress={() => router.navigate(`/contacts/${contact.id}`)}
    />
  );
}

export function ReferrersSection({ referrers }: { referrers: readonly ReferrerStats[] }): ReactNode {
  const { t } = useTranslation();
  if (referrers.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('stats.referrers.title')} />
      <ListCard>
        {referrers.map((referrer) => (
          <ReferrerRow key={referrer.contact.id} {...referrer} />
        ))}
      </ListCard>
    </>
  );
}
