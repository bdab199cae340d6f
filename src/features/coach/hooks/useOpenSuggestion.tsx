import { router } from 'expo-router';
import { t } from 'i18next';
import { openSheet } from '@/components/sheets/sheetStore';
import { useOpenDraft } from '@/features/drafts/hooks/useOpenDraft';
import { openContactEditor } from '@/features/network/contactRoutes';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useStartOutreach } from '@/features/tasks/hooks/useStartOutreach';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { useSession } from '@/session/useSession';
import type { CoachTitle } from '@domain/coach';
import type { DraftPurpose } from '@domain/drafts';
import { wrapStoredTask } from '@domain/dueTasks';
import { SuggestionSheet, type SuggestionAction } from '../components/SuggestionSheet';
import type { Suggestion } from '../suggestions';

const DRAFT_PURPOSE_BY_TITLE: Partial<Record<CoachTitle, DraftPurpose>> = {
  'coach.birthday': 'birthday',
  'coach.newMatch': 'property_match',
  'coach.thanks': 'introduction_thanks',
  'coach.stalledMandate': 'seller_update',
  'coach.referral': 'referral_request',
};

/** Returns `openSuggestion`, which shows the suggestion's sheet and then runs the selected action. */
export function useOpenSuggestion(): (suggestion: Suggestion) => Promise<void> {
  const { engine } = useSession();
  const { completeTask, snoozeTask } = useTaskActions();
  const submitMutations = useSubmitMutations();
  const startOutreach = useStartOutreach();
  const openDraft = useOpenDraft();

  async function runAction(suggestion: Suggestion, action: SuggestionAction): Promise<unknown> {
    const task = wrapStoredTask(engine.getRecords(), suggestion.task);
    switch (action.type) {
      case 'complete':
        return completeTask(task);
      case 'snooze':
        return snoozeTask(task);
      case 'dismiss':
        return submitMutations([{ type: 'task.skip', input: { id: task.id } }], {
          undoMessage: t('coach.dismissedToast'),
        });
      case 'send':
        return startOutreach({ contact: action.contact, channel: 'whatsapp', text: action.text, task });
      case 'draft':
        return openDraft({
          contact: action.contact,
          task,
          matchedProperty: suggestion.match?.property,
          purpose: DRAFT_PURPOSE_BY_TITLE[suggestion.task.title],
        });
      case 'addPhoneNumber':
        return openContactEditor(action.contact.id, 'phoneE164');
      case 'navigate':
        return router.navigate(action.route);
    }
  }

  return async (suggestion) => {
    const action = await openSheet<SuggestionAction>((closeSheet) => (
      <SuggestionSheet suggestion={suggestion} onSelect={closeSheet} />
    ));
    if (action) await runAction(suggestion, action);
  };
}
