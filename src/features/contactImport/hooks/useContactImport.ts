import { useState } from 'react';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { useSession } from '@/session/useSession';
import { useToday } from '@/utils/clock';
import { playSuccessHaptic } from '@/utils/haptics';
import { createId } from '@/utils/ids';
import type { MutationRequest } from '@domain/mutations/types';
import {
  planImport,
  summarizeImport,
  type ImportSummary,
  type PlannedContact,
  type SelectedCandidate,
} from '../importPlan';
import { processInBatches } from '../processInBatches';

type ImportState =
  | { status: 'selecting' }
  | { status: 'saving'; savedCount: number; totalCount: number }
  | { status: 'finished'; summary: ImportSummary };

interface ContactImport {
  state: ImportState;
  /** After a failure the saved batches stay, and the state returns to `selecting` for the rest. */
  importContacts: (selection: readonly SelectedCandidate[]) => Promise<void>;
}

function buildCreateRequest(contact: PlannedContact): MutationRequest {
  return { type: 'contact.create', input: { ...contact, id: createId(), source: 'import' } };
}

export function useContactImport(): ContactImport {
  const { engine } = useSession();
  const today = useToday();
  const handleError = useErrorHandler();
  const [state, setState] = useState<ImportState>({ status: 'selecting' });

  async function importContacts(selection: readonly SelectedCandidate[]): Promise<void> {
    const contacts = planImport(selection, engine.getRecords().contacts.values(), today);
    try {
      await processInBatches(contacts, (batch, savedCount) => {
        setState({ status: 'saving', savedCount, totalCount: contacts.length });
        return engine.submitMutations(batch.map(buildCreateRequest));
      });
    } catch (error) {
      setState({ status: 'selecting' });
      handleError(error);
      return;
    }
    playSuccessHaptic();
    setState({ status: 'finished', summary: summarizeImport(contacts, today) });
  }

  return { state, importContacts };
}
