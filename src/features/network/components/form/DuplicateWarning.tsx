import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useCollection, useProfile } from '@/sync/hooks';
import { normalizeEmail } from '@/utils/email';
import { normalizePhoneNumber } from '@/utils/phone';
import type { ContactFormControl } from '../../contactForm';
import { openContact } from '../../contactRoutes';
import { findSimilarContact } from '../../similarContacts';

interface DuplicateWarningProps {
  control: ContactFormControl;
  contactId: string;
}

export function DuplicateWarning({ control, contactId }: DuplicateWarningProps): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useProfile();
  const contacts = useCollection('contacts');
  const otherContacts = useMemo(
    () => [...contacts.values()].filter(({ id }) => id !== contactId),
    [contacts, contactId],
  );
  const [name, phoneText, emailText] = useWatch({ control, name: ['name', 'phoneE164', 'email'] });
  const match = findSimilarContact(otherContacts, {
    name,
    phoneE164: normalizePhoneNumber(phoneText, countryCode),
    email: normalizeEmail(emailText),
    notes: '',
  });
  if (!match) return null;
  return (
    <Banner
      icon="copy-outline"
      message={t(`network.duplicate.${match.similarity}`, { name: match.contact.name })}
      action={{ label: t('network.form.view'), onPress: () => openContact(match.contact.id) }}
    />
  );
}
