import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/States';
import { showToast } from '@/components/Toast';
import { PropertyForm } from '@/features/pipeline/components/PropertyForm';
import type { PropertyFormOutput } from '@/features/pipeline/propertyFormSchema';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { createId } from '@/utils/ids';
import { useLeadSummary } from '../hooks/useLeadSummary';
import { splitListingAddress } from '../listingAddress';

export function ConvertLeadScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const lead = useLeadSummary(id);
  const submitMutations = useSubmitMutations();
  const [propertyId] = useState(createId);
  if (!lead) return <MissingRecordScreen title={t('prospecting.missingTitle')} />;

  async function convertLead({ details }: PropertyFormOutput): Promise<boolean> {
    // Another device can convert the lead while this form is open.
    if (lead?.status === 'converted') {
      showToast({ message: t('prospecting.conversion.alreadyConverted') });
      return true;
    }
    return submitMutations([{ type: 'lead.convert', input: { id, propertyId, ...details } }], {
      message: t('prospecting.conversion.toast'),
    });
  }

  return (
    <PropertyForm
      title={t('prospecting.conversion.action')}
      subtitle={lead.contact.name}
      initialProperty={{ ...splitListingAddress(lead.listingText), price: lead.listedPrice }}
      onSave={convertLead}
      navigateAfterSave={() => router.replace(`/properties/${lead.propertyId ?? propertyId}`)}
    />
  );
}
