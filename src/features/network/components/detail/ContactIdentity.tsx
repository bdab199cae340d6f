import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SEGMENT_TONES } from '@/features/contacts/appearance';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { formatPhoneNumber } from '@/utils/phone';
import type { Contact } from '@domain/records';

interface ContactIdentityProps {
  contact: Contact;
  introductionCount: number;
}

export function ContactIdentity({ contact, introductionCount }: ContactIdentityProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      <Column align="center">
        <ContactAvatar contact={contact} size={80} />
      </Column>
      <Column>
        <Text role="heading" variant="title" align="center" selectable>
          {contact.name}
        </Text>
        {contact.phoneE164 !== null && (
          <Text variant="caption" color="secondary" align="center" selectable>
            {formatPhoneNumber(contact.phoneE164)}
          </Text>
        )}
      </Column>
      <Row wrap gap={6} justify="center">
        <Badge label={t(`terms.segment.${contact.segment}`)} tone={SEGMENT_TONES[contact.segment]} />
        {introductionCount > 0 && (
          <Badge label={t('network.detail.introducedCount', { count: introductionCount })} />
        )}
      </Row>
    </Column>
  );
}
