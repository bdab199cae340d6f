import { useMemo } from 'react';
import { useRecords } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { summarizeLead, type LeadSummary } from '../leadSummaries';

export function useLeadSummary(leadId: string): LeadSummary | undefined {
  const records = useRecords();
  const today = useToday();
  return useMemo(() => {
    const lead = records.leads.get(leadId);
    return lead && summarizeLead(records, lead, today);
  }, [records, leadId, today]);
}
