import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { openMenu } from '@/components/sheets/openMenu';
import type { Deletion } from '@/features/pipeline/hooks/useDeletableRecord';
import { useEntitlements, useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useStartOutreach } from '@/features/tasks/hooks/useStartOutreach';
import { getUnavailableReason } from '@/features/tasks/outreach';
import { useToday } from '@/utils/clock';
import { useLeadMenus } from '../hooks/useLeadMenus';
import { isLeadDue, type LeadSummary } from '../leadSummaries';

interface LeadHeaderProps {
  lead: LeadSummary;
  onDelete: (deletion: Deletion) => Promise<void>;
}

export function LeadHeader({ lead, onDelete }: LeadHeaderProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { hasProAccess } = useEntitlements();
  const requirePro = useProGuard('prospecting');
  const startOutreach = useStartOutreach();
  const { openConsentMenu } = useLeadMenus();
  const { id, contact } = lead;

  function callSeller(): Promise<void> {
    // A call between two steps, or on the free plan, logs a touch without completing a step.
    const task = hasProAccess && isLeadDue(lead, today) ? lead.currentStep : undefined;
    return startOutreach({ contact, channel: 'call', task });
  }

  function deleteLead(): Promise<void> {
    return onDelete({
      request: { type: 'lead.delete', input: { id } },
      title: t('prospecting.deletion.title'),
      message: t('prospecting.deletion.message', { name: contact.name }),
      confirmLabel: t('common.delete'),
      undoMessage: t('prospecting.deletion.toast'),
    });
  }

  function openActionMenu(): Promise<void> {
    return openMenu({
      title: contact.name,
      items: [
        {
          label: t('prospecting.form.editTitle'),
          icon: 'create',
          onSelect: requirePro(() => router.navigate(`/leads/${id}/edit`)),
        },
        {
          label: t('prospecting.consent.record'),
          icon: 'shield-checkmark',
          onSelect: requirePro(() => openConsentMenu(lead)),
        },
        {
          label: t('prospecting.openContact'),
          icon: 'person',
          onSelect: () => router.navigate(`/contacts/${contact.id}`),
        },
        {
          label: t('prospecting.deletion.action'),
          icon: 'trash',
          isDestructive: true,
          onSelect: requirePro(deleteLead),
        },
      ],
    });
  }

  return (
    <Header title={contact.name} subtitle={t('prospecting.privateSeller')}>
      <IconButton
        icon="call-outline"
        label={t('prospecting.call', { name: contact.name })}
        disabled={getUnavailableReason(contact, 'call') !== null}
        onPress={callSeller}
      />
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={openActionMenu} />
    </Header>
  );
}
