import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/States';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import type { Contact } from '@domain/records';
import { ContactForm } from '../components/form/ContactForm';
import { buildUpdateContactRequests, createFormInput, type ContactFormValues } from '../contactForm';
import type { FocusableField } from '../contactRoutes';
import { useRouteContact } from '../hooks/useRouteContact';

function ContactEditor({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { focusedField } = useLocalSearchParams<{ focusedField?: FocusableField }>();
  const submitMutations = useSubmitMutations();
  const [initialContact] = useState(contact);

  async function updateContact(values: ContactFormValues): Promise<boolean> {
    const requests = buildUpdateContactRequests(initialContact, values);
    return requests.length === 0 || submitMutations(requests, { message: t('network.form.savedToast') });
  }

  return (
    <ContactForm
      contactId={contact.id}
      initialInput={createFormInput(initialContact)}
      focusedField={focusedField}
      onSave={updateContact}
    />
  );
}

export function EditContactScreen(): ReactNode {
  const { t } = useTranslation();
  const contact = useRouteContact();
  if (!contact) return <MissingRecordScreen title={t('network.detail.missingTitle')} />;
  return <ContactEditor key={contact.id} contact={contact} />;
}
