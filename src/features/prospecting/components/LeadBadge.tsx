import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import type { LeadSummary } from '../leadSummaries';
import { describeLeadProgress } from '../leadTexts';

export function LeadBadge({ lead }: { lead: LeadSummary }): ReactNode {
  return (
    <Badge label={describeLeadProgress(lead)} tone={lead.status === 'converted' ? 'emerald' : 'slate'} />
  );
}
