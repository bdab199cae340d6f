import { useState } from 'react';
import { confirmAction } from '@/components/sheets/confirmAction';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { goBack } from '@/utils/navigation';
import type { MutationRequest } from '@domain/mutations/types';

export interface Deletion {
  request: MutationRequest;
  title: string;
  message: string;
  confirmLabel: string;
  undoMessage: string;
}

/**
 * Returns the record to show and `deleteRecord`, which confirms, deletes and goes back.
 * The deleted record stays on the screen while it closes, in place of the missing-record state.
 */
export function useDeletableRecord<T>(
  record: T | undefined,
): [T | undefined, (deletion: Deletion) => Promise<void>] {
  const submitMutations = useSubmitMutations();
  const [deletedRecord, setDeletedRecord] = useState<T>();

  async function deleteRecord({ request, undoMessage, ...confirmation }: Deletion): Promise<void> {
    if (!(await confirmAction({ ...confirmation, isDestructive: true }))) return;
    setDeletedRecord(record);
    if (await submitMutations([request], { undoMessage })) goBack();
    else setDeletedRecord(undefined);
  }

  return [record ?? deletedRecord, deleteRecord];
}
