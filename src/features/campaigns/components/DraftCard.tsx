import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { confirmAction } from '@/components/sheets/confirmAction';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { useSession } from '@/session/useSession';
import { useIsOnline } from '@/sync/hooks';
import { deleteDraft } from '../api/campaignsApi';
import { STATUS_TONES } from '../appearance';
import type { DraftItem } from '../campaignListItems';
import { formatSegmentAndDate, formatSubject } from '../campaignTexts';
import { CAMPAIGNS_KEY, LOCAL_DRAFTS_KEY } from '../hooks/useCampaignQueries';
import { writeLocalDraft } from '../localDrafts';

export function DraftCard({ draft }: { draft: DraftItem }): ReactNode {
  const { t } = useTranslation();
  const { httpClient, queryClient, storage } = useSession();
  const isOnline = useIsOnline();
  const requirePro = useProGuard('campaigns');
  const handleError = useErrorHandler();
  const subject = formatSubject(draft.subject);
  const statusText = t(draft.hasLocalChanges ? 'campaigns.list.localDraft' : 'campaigns.status.draft');

  async function deleteEveryCopy(): Promise<void> {
    if (draft.isOnServer) await deleteDraft(httpClient, draft.id);
    await writeLocalDraft(storage, draft.id, null);
    await Promise.all(
      [CAMPAIGNS_KEY, LOCAL_DRAFTS_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
    showToast({ message: t('campaigns.list.deleted') });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('campaigns.list.deleteTitle'),
      message: t('campaigns.list.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteEveryCopy().catch(handleError);
  }

  return (
    <ListCard>
      <ListRow
        title={subject}
        label={`${subject}, ${statusText}`}
        caption={
          <>
            <Text variant="label" color={STATUS_TONES.draft}>
              {statusText}
            </Text>
            {` · ${formatSegmentAndDate(draft)}`}
          </>
        }
        leading={<IconTile icon="create" tone={STATUS_TONES.draft} />}
        onPress={() => router.navigate(`/campaigns/${draft.id}/edit`)}
        actions={
          <IconButton
            icon="trash-outline"
            variant="neutral"
            shape="round"
            label={t('campaigns.list.deleteLabel', { subject })}
            disabled={draft.isOnServer && !isOnline}
            onPress={requirePro(confirmDeletion)}
          />
        }
      />
    </ListCard>
  );
}
