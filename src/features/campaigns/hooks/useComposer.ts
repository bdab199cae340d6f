import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { openMenu } from '@/components/sheets/openMenu';
import { showToast } from '@/components/Toast';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { goBack } from '@/utils/navigation';
import { postCampaign, type CampaignContent } from '../api/campaignsApi';
import {
  campaignFormSchema,
  COMPOSER_STEPS,
  exceedsLengthLimits,
  hasContentChanges,
  type CampaignForm,
  type ComposerStep,
  type InitialDraft,
} from '../campaignForm';
import { useDraftStorage } from './useDraftStorage';
import { useQueueRequest } from './useQueueRequest';

/** Android's Back button and the iOS back gesture. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export interface Composer {
  form: CampaignForm;
  content: CampaignContent;
  isReadOnly: boolean;
  canSave: boolean;
  step: ComposerStep;
  isSaving: boolean;
  isQueuing: boolean;
  changeStep: (step: ComposerStep) => void;
  /** Leaves the screen from the first step. */
  openPreviousStep: () => void;
  saveDraft: () => Promise<void>;
  sendCampaign: () => Promise<void>;
}

export function useComposer(initialDraft: InitialDraft): Composer {
  const navigation = useNavigation();
  const handleError = useErrorHandler();
  const isReadOnly = !useEntitlements().hasProAccess;
  const { isQueuing, queueMail } = useQueueRequest();
  const [step, setStep] = useState<ComposerStep>('audience');
  const [isSaving, setIsSaving] = useState(false);
  const isLeavingAllowed = useRef(false);

  const form = useForm({ resolver: zodResolver(campaignFormSchema), defaultValues: initialDraft.content });
  const content = useWatch({ control: form.control, compute: (values: CampaignContent) => values });
  const hasChanges = hasContentChanges(content, initialDraft.content);
  const draftStorage = useDraftStorage(initialDraft, content, hasChanges);
  const previousStep = isReadOnly ? undefined : COMPOSER_STEPS[COMPOSER_STEPS.indexOf(step) - 1];

  /** The step is fixed while the campaign is being queued, so that its content cannot be edited or discarded. */
  function changeStep(newStep: ComposerStep): void {
    if (!isQueuing) setStep(newStep);
  }

  function leaveScreen(navigate: () => void): void {
    isLeavingAllowed.current = true;
    navigate();
  }

  async function saveAndLeave(navigate: () => void): Promise<void> {
    if (exceedsLengthLimits(content)) {
      setStep('message');
      await form.trigger();
      return;
    }
    setIsSaving(true);
    try {
      showToast({ message: t(`campaigns.composer.saved.${await draftStorage.saveDraft()}`) });
      leaveScreen(navigate);
    } catch (error) {
      handleError(error);
    }
    setIsSaving(false);
  }

  async function discardAndLeave(navigate: () => void): Promise<void> {
    await draftStorage.discardChanges().catch(handleError);
    leaveScreen(navigate);
  }

  function confirmLeaving(navigate: () => void): Promise<void> {
    return openMenu({
      title: t('campaigns.composer.leaveTitle'),
      items: [
        {
          label: t('campaigns.composer.saveAndClose'),
          icon: 'checkmark',
          tone: 'emerald',
          onSelect: () => saveAndLeave(navigate),
        },
        { label: t('common.keepEditing'), icon: 'create-outline', onSelect: () => undefined },
        {
          label: t('campaigns.composer.discard'),
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: () => discardAndLeave(navigate),
        },
      ],
    });
  }

  async function sendCampaign(): Promise<void> {
    const request = { id: initialDraft.id, ...content, consentConfirmed: true } as const;
    if (!(await queueMail((httpClient) => postCampaign(httpClient, request)))) return;
    await draftStorage.removeLocalDraft().catch(handleError);
    leaveScreen(() => router.replace(`/campaigns/${request.id}`));
  }

  usePreventRemove(hasChanges || previousStep !== undefined, ({ data: { action } }) => {
    const navigate = (): void => navigation.dispatch(action);
    if (isLeavingAllowed.current) navigate();
    else if (previousStep && BACK_ACTION_TYPES.includes(action.type)) changeStep(previousStep);
    else if (hasChanges) void confirmLeaving(navigate);
    else navigate();
  });

  return {
    form,
    content,
    isReadOnly,
    canSave: hasChanges || initialDraft.localDraft !== null,
    step,
    isSaving,
    isQueuing,
    changeStep,
    openPreviousStep: () => (previousStep ? changeStep(previousStep) : goBack()),
    saveDraft: () => saveAndLeave(() => router.dismissTo('/campaigns')),
    sendCampaign,
  };
}
