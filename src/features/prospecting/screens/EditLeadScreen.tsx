import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/States';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { LeadForm } from '../components/LeadForm';
import { useLeadSummary } from '../hooks/useLeadSummary';
import type { LeadFormOutput } from '../leadFormSchema';
import { buildLeadUpdateRequests } from '../leadRequests';
import type { LeadSummary } from '../leadSummaries';

function LeadEditor({ lead }: { lead: LeadSummary }): ReactNode {
  const { t } = useTranslation();
  const submitMutations = useSubmitMutations();
  const [initialLead] = useState(lead);

  async function updateLead(values: LeadFormOutput): Promise<boolean> {
    const requests = buildLeadUpdateRequests(initialLead, values);
    if (requests.length === 0) return true;
    return submitMutations(requests, { message: t('prospecting.form.savedToast') });
  }

  return <LeadForm initialLead={initialLead} onSave={updateLead} />;
}

export function EditLeadScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const lead = useLeadSummary(id);
  if (!lead) return <MissingRecordScreen title={t('prospecting.missingTitle')} />;
  return <LeadEditor key={id} lead={lead} />;
}
