import { useTranslation } from 'react-i18next';
import type { PressHandler } from '@/components/Touchable';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import type { Buyer } from '@domain/records';

/** Returns the handler that archives an active buyer and reactivates an archived one. */
export function useToggleArchive(buyer: Buyer): PressHandler {
  const { t } = useTranslation();
  const submitMutations = useSubmitMutations();
  const requirePro = useProGuard('buyers');
  return requirePro(() => {
    const archivedAt = buyer.archivedAt === null ? new Date().toISOString() : null;
    return submitMutations([{ type: 'buyer.update', input: { id: buyer.id, changes: { archivedAt } } }], {
      undoMessage: t(archivedAt ? 'buyers.detail.archivedToast' : 'buyers.detail.reactivatedToast'),
    });
  });
}
