import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { useOpenDraft } from '@/features/drafts/hooks/useOpenDraft';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { getUnavailableReason } from '@/features/tasks/outreach';
import { useCollection } from '@/sync/hooks';
import { createCadenceTask, type DueTask } from '@domain/dueTasks';
import { getShortName } from '@domain/names';
import type { Contact } from '@domain/records';
import { findRecord } from '@domain/recordSet';

interface SellerRowProps {
  seller: Contact;
  /** The task that a message is written for and completes. The default is the seller's cadence task. */
  task?: DueTask;
}

export function SellerRow({ seller, task = createCadenceTask(seller) }: SellerRowProps): ReactNode {
  const { t } = useTranslation();
  const { openWhatsApp } = useTaskActions();
  const openDraft = useOpenDraft();
  const requirePro = useProGuard('pipeline');
  const referrer = findRecord(useCollection('contacts'), seller.referrerContactId);
  const unavailableReason = getUnavailableReason(seller, 'whatsapp');

  function getCaption(): string {
    if (unavailableReason) return t(`tasks.unavailable.${unavailableReason}`);
    return referrer
      ? t('pipeline.sellerIntroducedBy', { name: getShortName(referrer.name) })
      : t('pipeline.seller');
  }

  return (
    <ListRow
      title={seller.name}
      caption={getCaption()}
      leading={<ContactAvatar contact={seller} />}
      onPress={() => router.navigate(`/contacts/${seller.id}`)}
      actions={
        <>
          <IconButton
            shape="round"
            variant="neutral"
            icon="sparkles-outline"
            label={t('pipeline.aiDraftLabel', { name: seller.name })}
            disabled={unavailableReason === 'refused'}
            onPress={() => openDraft({ contact: seller, task })}
          />
          <IconButton
            shape="round"
            variant={unavailableReason ? 'neutral' : 'soft'}
            icon="logo-whatsapp"
            label={t('tasks.whatsAppLabel', { name: seller.name })}
            disabled={unavailableReason !== null}
            onPress={requirePro(() => openWhatsApp(task))}
          />
        </>
      }
    />
  );
}
