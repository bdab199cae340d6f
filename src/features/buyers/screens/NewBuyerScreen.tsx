import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildContactSelectionRequests } from '@/features/contacts/contactSelection';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useRecordsSelector } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { createId } from '@/utils/ids';
import { findRecord } from '@domain/recordSet';
import { getBuyerFormValues, type BuyerFormOutput } from '../buyerFormSchema';
import { BuyerForm } from '../components/BuyerForm';

export function NewBuyerScreen(): ReactNode {
  const { t } = useTranslation();
  const { contactId } = useLocalSearchParams<{ contactId?: string }>();
  const preselectedContact = useRecordsSelector((records) => findRecord(records.contacts, contactId));
  const submitMutations = useSubmitMutations();
  const today = useToday();
  const [id] = useState(createId);

  function createBuyer({ contact, ...criteria }: BuyerFormOutput): Promise<boolean> {
    return submitMutations(
      [
        ...buildContactSelectionRequests(contact, today),
        { type: 'buyer.create', input: { id, contactId: contact.id, ...criteria } },
      ],
      { message: t('buyers.form.savedToast') },
    );
  }

  return (
    <BuyerForm
      title={t('buyers.form.newTitle')}
      defaultValues={getBuyerFormValues({ contactId: preselectedContact?.id })}
      hasContactField
      onSave={createBuyer}
      navigateAfterSave={() => router.replace(`/buyers/${id}`)}
    />
  );
}
