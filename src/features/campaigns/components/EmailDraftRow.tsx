import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { openSheet } from '@/components/sheets/sheetStore';
import { hideToast, showToast } from '@/components/Toast';
import { useIsOnline } from '@/sync/hooks';
import { hasText, type CampaignForm } from '../campaignForm';
import { EmailDraftSheet, type EmailDraftOptions, type EmailDraftResult } from './EmailDraftSheet';

/** Fills the subject and the body of `form` with a draft from the server. */
export function EmailDraftRow({ form }: { form: CampaignForm }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [lastOptions, setLastOptions] = useState<EmailDraftOptions>();

  function replaceText({ subject = '', body }: { subject?: string; body: string }): void {
    hideToast();
    form.setValue('subject', subject, { shouldValidate: true });
    form.setValue('body', body, { shouldValidate: true });
  }

  async function openDraftSheet(): Promise<void> {
    const content = form.getValues();
    const result = await openSheet<EmailDraftResult>((closeSheet) => (
      <EmailDraftSheet content={content} initialOptions={lastOptions} onClose={closeSheet} />
    ));
    if (!result) return;
    setLastOptions(result.options);
    replaceText(result.draft);
    if (!hasText(content)) return;
    showToast({
      message: t('campaigns.draft.replaced'),
      action: { label: t('common.undo'), onPress: () => replaceText(content) },
    });
  }

  return (
    <ListCard>
      <ListRow
        title={t(lastOptions ? 'campaigns.draft.again' : 'campaigns.draft.title')}
        titleColor={isOnline ? 'text' : 'secondary'}
        caption={t(isOnline ? 'campaigns.draft.caption' : 'campaigns.draft.offline')}
        leading={<IconTile icon="sparkles" tone={isOnline ? 'emerald' : 'slate'} size={44} />}
        hasChevron={isOnline}
        disabled={!isOnline}
        onPress={openDraftSheet}
      />
    </ListCard>
  );
}
