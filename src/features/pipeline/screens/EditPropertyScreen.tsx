import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/States';
import { buildContactSelectionRequests } from '@/features/contacts/contactSelection';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useCollection } from '@/sync/hooks';
import { getChangedFields } from '@/utils/changedFields';
import { useToday } from '@/utils/clock';
import type { Property } from '@domain/records';
import { PropertyForm } from '../components/PropertyForm';
import type { PropertyFormOutput } from '../propertyFormSchema';

function PropertyEditor({ property }: { property: Property }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const submitMutations = useSubmitMutations();
  const [initialProperty] = useState(property);

  async function updateProperty({ details, seller }: PropertyFormOutput): Promise<boolean> {
    const changes = getChangedFields(initialProperty, { ...details, sellerId: seller?.id ?? null });
    if (Object.keys(changes).length === 0) return true;
    return submitMutations(
      [
        ...buildContactSelectionRequests(seller, today),
        { type: 'property.update', input: { id: property.id, changes } },
      ],
      { message: t('pipeline.form.savedToast') },
    );
  }

  return (
    <PropertyForm
      title={t('pipeline.form.editTitle')}
      initialProperty={initialProperty}
      hasSellerField
      onSave={updateProperty}
    />
  );
}

export function EditPropertyScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const property = useCollection('properties').get(id);
  if (!property) return <MissingRecordScreen title={t('pipeline.missingTitle')} />;
  return <PropertyEditor key={id} property={property} />;
}
