import { useCallback } from 'react';
import { openSheet } from '@/components/sheets/sheetStore';
import { openContactEditor } from '@/features/network/contactRoutes';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { openPaywall } from '@/features/plans/paywallRoute';
import { useStartOutreach } from '@/features/tasks/hooks/useStartOutreach';
import { useSession } from '@/session/useSession';
import { useToday } from '@/utils/clock';
import { DraftSheet, type DraftSheetResult } from '../components/DraftSheet';
import { selectDraftTopics, type DraftTarget } from '../draftTopics';

/** Returns `openDraft`, which opens the draft sheet, or the Paywall on the free plan. */
export function useOpenDraft(): (target: DraftTarget) => Promise<void> {
  const { engine } = useSession();
  const { hasProAccess } = useEntitlements();
  const today = useToday();
  const startOutreach = useStartOutreach();

  return useCallback(
    async (target) => {
      const { contact, task } = target;
      if (!hasProAccess) return openPaywall('drafts');

      const topics = selectDraftTopics(target, engine.getRecords(), today);
      const result = await openSheet<DraftSheetResult>((closeSheet) => (
        <DraftSheet contact={contact} topics={topics} onClose={closeSheet} />
      ));
      if (result?.action === 'send')
        await startOutreach({ contact, channel: 'whatsapp', text: result.text, task });
      if (result?.action === 'addPhoneNumber') openContactEditor(contact.id, 'phoneE164');
      if (result?.action === 'openPaywall') openPaywall(result.reason);
    },
    [engine, hasProAccess, today, startOutreach],
  );
}
