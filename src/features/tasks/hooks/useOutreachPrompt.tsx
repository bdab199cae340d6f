import { useEffect, useRef, useCallback } from 'react';
import { openSheet } from '@/components/sheets/sheetStore';
import { useServices } from '@/runtime';
import type { Session } from '@/session/SessionManager';
import { useSession } from '@/session/useSession';
import { useAppStateListener } from '@/utils/useAppStateListener';
import { OutreachPromptSheet } from '../components/OutreachPromptSheet';
import { PENDING_OUTREACH_KEY, type PendingOutreach } from '../outreach';

async function showPendingPrompt({ storage, engine }: Session): Promise<void> {
  const storedOutreach = await storage.readItem(PENDING_OUTREACH_KEY);
  if (storedOutreach === null) return;
  const { contactId, channel, task }: PendingOutreach = JSON.parse(storedOutreach);
  const contact = engine.getRecords().contacts.get(contactId);
  if (contact)
    await openSheet((closeSheet) => (
      <OutreachPromptSheet contact={contact} channel={channel} task={task} onClose={closeSheet} />
    ));
  await storage.removeItems([PENDING_OUTREACH_KEY]);
}

/** Asks "Log as contacted?" at launch and on return to the foreground, when an outreach is pending. Mounted once. */
export function useOutreachPrompt(): void {
  const session = useSession();
  const { crashReporter } = useServices();
  const isPrompting = useRef(false);

  const checkPendingOutreach = useCallback(async () => {
    if (isPrompting.current) return;
    isPrompting.current = true;
    await showPendingPrompt(session).catch((error: unknown) => crashReporter.recordError(error));
    isPrompting.current = false;
  }, [session, crashReporter]);

  useEffect(() => {
    void checkPendingOutreach();
  }, [checkPendingOutreach]);

  useAppStateListener((status) => {
    if (status === 'active') void checkPendingOutreach();
  });
}
