import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chips';
import { Field } from '@/components/forms/Field';
import { IconTile } from '@/components/IconTile';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import type { DraftResponse } from '@/features/drafts/api/draftsApi';
import { useDraftRequest } from '@/features/drafts/hooks/useDraftRequest';
import { openPaywall } from '@/features/plans/paywallRoute';
import { getErrorMessage } from '@/features/sync/hooks/useErrorHandler';
import { getDefaultTone } from '@/features/tasks/messages';
import { DRAFT_TONES, EMAIL_PURPOSES, type DraftTone, type EmailPurpose } from '@domain/drafts';
import type { CampaignContent } from '../api/campaignsApi';
import { useAllowance } from '../hooks/useAllowance';

export interface EmailDraftOptions {
  purpose: EmailPurpose;
  tone: DraftTone;
}

export interface EmailDraftResult {
  draft: DraftResponse;
  options: EmailDraftOptions;
}

interface EmailDraftSheetProps {
  content: CampaignContent;
  initialOptions: EmailDraftOptions | undefined;
  onClose: (result?: EmailDraftResult) => void;
}

export function EmailDraftSheet({ content, initialOptions, onClose }: EmailDraftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { remainingCount } = useAllowance('aiUses');
  const draftRequest = useDraftRequest();
  const [options, setOptions] = useState<EmailDraftOptions>(
    initialOptions ?? { purpose: 'check_in', tone: getDefaultTone(content) },
  );

  function requestDraft(): void {
    draftRequest.mutate(
      { ...options, segment: content.segment, previousBody: content.body },
      { onSuccess: (draft) => onClose({ draft, options }) },
    );
  }

  function showPlans(): void {
    onClose();
    openPaywall('aiCap');
  }

  const header = (
    <SheetHeader
      title={t('campaigns.draft.title')}
      subtitle={
        remainingCount === null ? undefined : t('campaigns.draft.remaining', { count: remainingCount })
      }
      leading={<IconTile icon="sparkles" tone="emerald" size={48} />}
    />
  );

  if (remainingCount === 0 && !draftRequest.isSuccess)
    return (
      <>
        {header}
        <Banner icon="speedometer-outline" message={t('errors.ai_cap_reached')} />
        <Button label={t('plans.seePlans')} onPress={showPlans} />
      </>
    );

  return (
    <>
      {header}
      <Field label={t('campaigns.draft.purposeLabel')}>
        <ChipGroup
          options={EMAIL_PURPOSES.map((value) => ({ value, label: t(`campaigns.draft.purpose.${value}`) }))}
          value={options.purpose}
          onChange={(purpose) => setOptions({ ...options, purpose })}
        />
      </Field>
      <Field label={t('campaigns.draft.toneLabel')}>
        <SegmentedControl
          options={DRAFT_TONES.map((value) => ({ value, label: t(`drafts.tones.${value}`) }))}
          value={options.tone}
          onChange={(tone) => setOptions({ ...options, tone })}
        />
      </Field>
      {draftRequest.isError && (
        <Banner icon="alert-circle-outline" tone="red" message={getErrorMessage(draftRequest.error)} />
      )}
      <Button
        label={t('campaigns.draft.submit')}
        icon="sparkles"
        isBusy={draftRequest.isPending}
        onPress={requestDraft}
      />
    </>
  );
}
