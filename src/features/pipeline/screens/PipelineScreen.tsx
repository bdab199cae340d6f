import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LeadBoard } from '@/features/prospecting/components/LeadBoard';
import { useRecordsSelector } from '@/sync/hooks';
import { EmptySection } from '../components/EmptySection';
import { PropertyBoard } from '../components/PropertyBoard';

export function PipelineScreen(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>();
  const hasLeads = useRecordsSelector((records) => records.leads.size > 0);
  const hasProperties = useRecordsSelector((records) => records.properties.size > 0);
  if (section === 'prospecting') return hasLeads ? <LeadBoard /> : <EmptySection section="prospecting" />;
  return hasProperties ? <PropertyBoard /> : <EmptySection section="pipeline" />;
}
