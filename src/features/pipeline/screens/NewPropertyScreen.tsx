import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildContactSelectionRequests } from '@/features/contacts/contactSelection';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useCollection } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { createId } from '@/utils/ids';
import type { Stage } from '@domain/records';
import { findRecord } from '@domain/recordSet';
import { PropertyForm } from '../components/PropertyForm';
import type { PropertyFormOutput } from '../propertyFormSchema';

export function NewPropertyScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ sellerId?: string; stage?: Stage }>();
  const initialSeller = findRecord(useCollection('contacts'), params.sellerId);
  const today = useToday();
  const submitMutations = useSubmitMutations();
  const [id] = useState(createId);

  function createProperty({ details, seller, stage }: PropertyFormOutput): Promise<boolean> {
    return submitMutations(
      [
        ...buildContactSelectionRequests(seller, today),
        { type: 'property.create', input: { id, ...details, sellerId: seller?.id ?? null, stage } },
      ],
      { message: t('pipeline.form.savedToast') },
    );
  }

  return (
    <PropertyForm
      title={t('pipeline.form.newTitle')}
      initialProperty={{ sellerId: initialSeller?.id, stage: params.stage }}
      hasSellerField
      hasStageField
      onSave={createProperty}
      navigateAfterSave={() => router.replace(`/properties/${id}`)}
    />
  );
}
