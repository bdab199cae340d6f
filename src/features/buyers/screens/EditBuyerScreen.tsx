import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/States';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useRecordsSelector } from '@/sync/hooks';
import { getChangedFields } from '@/utils/changedFields';
import type { Buyer } from '@domain/records';
import { getBuyerFormValues, type BuyerFormOutput } from '../buyerFormSchema';
import { BuyerForm } from '../components/BuyerForm';

function EditBuyerForm({ buyer }: { buyer: Buyer }): ReactNode {
  const { t } = useTranslation();
  const submitMutations = useSubmitMutations();
  const contactName = useRecordsSelector((records) => records.contacts.get(buyer.contactId)?.name);
  const [initialBuyer] = useState(buyer);

  async function updateBuyer({ contact, ...criteria }: BuyerFormOutput): Promise<boolean> {
    const changes = getChangedFields(initialBuyer, criteria);
    if (Object.keys(changes).length === 0) return true;
    return submitMutations([{ type: 'buyer.update', input: { id: buyer.id, changes } }], {
      message: t('buyers.form.savedToast'),
    });
  }

  return (
    <BuyerForm
      title={t('buyers.form.editTitle')}
      subtitle={contactName}
      defaultValues={getBuyerFormValues(initialBuyer)}
      onSave={updateBuyer}
    />
  );
}

export function EditBuyerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const buyer = useRecordsSelector((records) => records.buyers.get(id));
  if (!buyer) return <MissingRecordScreen title={t('buyers.missingTitle')} />;
  return <EditBuyerForm key={buyer.id} buyer={buyer} />;
}
