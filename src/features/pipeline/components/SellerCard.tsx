import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useRecords } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { createPipelineTask, wrapStoredTask } from '@domain/dueTasks';
import type { Property, Task } from '@domain/records';
import { findRecord } from '@domain/recordSet';
import { isTaskPending } from '@domain/sequences';
import { FollowUpRow } from './FollowUpRow';
import { SellerRow } from './SellerRow';

interface SellerCardProps {
  property: Property;
  postSaleSteps: readonly Task[];
}

/** The next follow-up and the seller that it is for. */
export function SellerCard({ property, postSaleSteps }: SellerCardProps): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const requirePro = useProGuard('pipeline');
  const seller = findRecord(records.contacts, property.sellerId);
  const { nextFollowUpAt } = property;
  const followUpTask =
    nextFollowUpAt === null ? undefined : createPipelineTask(records, property, nextFollowUpAt);
  const dueStep = postSaleSteps.find((step) => isTaskPending(step) && step.dueAt <= today);

  return (
    <ListCard>
      {followUpTask && seller?.consentStatus !== 'refused' && <FollowUpRow task={followUpTask} />}
      {seller ? (
        <SellerRow seller={seller} task={dueStep ? wrapStoredTask(records, dueStep) : followUpTask} />
      ) : (
        <ListRow
          title={t('pipeline.addSeller')}
          caption={t('pipeline.addSellerCaption')}
          leading={<IconTile icon="person-add" tone="emerald" shape="round" size={44} />}
          hasChevron
          onPress={requirePro(() => router.navigate(`/properties/${property.id}/edit`))}
        />
      )}
    </ListCard>
  );
}
