import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/sheets/confirmAction';
import { hideToast, showToast } from '@/components/Toast';
import { findDuplicateContact } from '@/features/contacts/duplicates';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useCollection } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { createId } from '@/utils/ids';
import { getShortName } from '@domain/names';
import { ContactForm } from '../components/form/ContactForm';
import { buildCreateContactRequests, createEmptyFormInput, type ContactFormValues } from '../contactForm';
import { parseSegment } from '../contactList';
import { openContact } from '../contactRoutes';

export function NewContactScreen(): ReactNode {
  const { t } = useTranslation();
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  const contacts = useCollection('contacts');
  const today = useToday();
  const submitMutations = useSubmitMutations();
  const [contactId] = useState(createId);

  function confirmDuplicate(name: string): Promise<boolean> {
    return confirmAction({
      title: t('network.duplicate.confirmTitle'),
      message: t('network.duplicate.duplicate', { name }),
      confirmLabel: t('network.duplicate.confirm'),
    });
  }

  function openSavedContact(): void {
    hideToast();
    openContact(contactId);
  }

  async function createContact(values: ContactFormValues): Promise<boolean> {
    const duplicate = findDuplicateContact(contacts.values(), values);
    if (duplicate && !(await confirmDuplicate(duplicate.name))) return false;
    if (!(await submitMutations(buildCreateContactRequests(contactId, values, today)))) return false;
    showToast({
      message: t('network.form.addedToast', { name: getShortName(values.name) }),
      action: { label: t('network.form.view'), onPress: openSavedContact },
    });
    return true;
  }

  return (
    <ContactForm
      isNewContact
      contactId={contactId}
      initialInput={createEmptyFormInput(parseSegment(segment))}
      focusedField="name"
      onSave={createContact}
    />
  );
}
