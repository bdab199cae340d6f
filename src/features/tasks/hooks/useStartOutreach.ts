import { t } from 'i18next';
import { useCallback } from 'react';
import { showToast } from '@/components/Toast';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { useServices } from '@/runtime';
import { useSession } from '@/session/useSession';
import { createCadenceTask } from '@domain/dueTasks';
import type { Contact } from '@domain/records';
import { composeCheckInMessage } from '../messages';
import {
  buildOutreachUrl,
  PENDING_OUTREACH_KEY,
  type OutreachChannel,
  type PendingOutreach,
} from '../outreach';
import type { TaskReference } from '../taskMutations';

interface Outreach {
  contact: Contact;
  channel: OutreachChannel;
  /** The prefilled WhatsApp text. The default is the check-in message of the contact's segment. */
  text?: string;
  /** The task that "Yes, log it" completes. The default is the contact's cadence task. */
  task?: TaskReference;
}

/** Returns `startOutreach`, which opens WhatsApp, the dialler or the mail app. "Log as contacted?" follows on return. */
export function useStartOutreach(): (outreach: Outreach) => Promise<void> {
  const { links } = useServices();
  const { storage } = useSession();
  const handleError = useErrorHandler();
  return useCallback(
    async ({
      contact,
      channel,
      text = composeCheckInMessage(contact),
      task = createCadenceTask(contact),
    }) => {
      const url = buildOutreachUrl(contact, channel, text);
      if (url === null || contact.consentStatus === 'refused') return;
      const pendingOutreach: PendingOutreach = {
        contactId: contact.id,
        channel,
        task: { kind: task.kind, id: task.id, dueAt: task.dueAt },
      };
      try {
        await storage.writeItem(PENDING_OUTREACH_KEY, JSON.stringify(pendingOutreach));
        if (await links.openUrl(url)) return;
        showToast({ message: t(`tasks.linkFailed.${channel}`), isError: true });
        await storage.removeItems([PENDING_OUTREACH_KEY]);
      } catch (error) {
        handleError(error);
      }
    },
    [links, storage, handleError],
  );
}
