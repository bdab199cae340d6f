import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useRecords } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { createId } from '@/utils/ids';
import { LeadForm } from '../components/LeadForm';
import { findLeadContact, findNewLeadConflict } from '../leadDuplicates';
import type { LeadFormOutput } from '../leadFormSchema';
import { buildLeadCreationRequests } from '../leadRequests';

export function NewLeadScreen(): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const submitMutations = useSubmitMutations();
  const [id] = useState(createId);

  function getNameError(values: LeadFormOutput): string | null {
    const conflict = findNewLeadConflict(records, values, today);
    return conflict && t(`prospecting.form.${conflict}`);
  }

  function createLead(values: LeadFormOutput): Promise<boolean> {
    const requests = buildLeadCreationRequests(id, values, findLeadContact(records.contacts, values), today);
    return submitMutations(requests, { message: t('prospecting.form.createdToast') });
  }

  return (
    <LeadForm
      getNameError={getNameError}
      onSave={createLead}
      navigateAfterSave={() => router.replace(`/leads/${id}`)}
    />
  );
}
