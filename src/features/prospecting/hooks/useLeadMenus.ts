import { t } from 'i18next';
import type { IconName } from '@/components/Icon';
import { openMenu } from '@/components/sheets/openMenu';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import type { Tone } from '@/theme/colors';
import { CLOSE_REASONS, CONSENT_STATUSES, type CloseReason, type ConsentStatus } from '@domain/records';
import { buildConsentRequest } from '../leadRequests';
import type { LeadSummary } from '../leadSummaries';

const CONSENT_ICONS: Record<ConsentStatus, { icon: IconName; tone: Tone }> = {
  unknown: { icon: 'help', tone: 'slate' },
  granted: { icon: 'shield-checkmark', tone: 'emerald' },
  refused: { icon: 'hand-left', tone: 'red' },
};

const CLOSE_REASON_ICONS: Record<CloseReason, { icon: IconName; tone: Tone }> = {
  not_interested: { icon: 'thumbs-down', tone: 'slate' },
  sold_privately: { icon: 'key', tone: 'sky' },
  other_agent: { icon: 'briefcase', tone: 'violet' },
  do_not_contact: CONSENT_ICONS.refused,
};

interface LeadMenus {
  openCloseMenu: (lead: LeadSummary) => Promise<void>;
  openConsentMenu: (lead: LeadSummary) => Promise<void>;
}

export function useLeadMenus(): LeadMenus {
  const submitMutations = useSubmitMutations();

  function closeLead({ id }: LeadSummary, closeReason: CloseReason): Promise<boolean> {
    return submitMutations([{ type: 'lead.close', input: { id, closeReason } }], {
      undoMessage: t('prospecting.closure.toast'),
    });
  }

  function recordConsent(lead: LeadSummary, consentStatus: ConsentStatus): Promise<boolean> {
    return submitMutations([buildConsentRequest(lead, consentStatus)], {
      undoMessage: t('prospecting.consent.savedToast'),
    });
  }

  return {
    openCloseMenu: (lead) =>
      openMenu({
        title: t('prospecting.closure.action'),
        subtitle: t('prospecting.closure.subtitle'),
        items: CLOSE_REASONS.map((closeReason) => ({
          label: t(`prospecting.closure.reasons.${closeReason}`),
          ...CLOSE_REASON_ICONS[closeReason],
          onSelect: () => closeLead(lead, closeReason),
        })),
      }),

    openConsentMenu: (lead) =>
      openMenu({
        title: t('prospecting.consent.label'),
        subtitle: lead.contact.name,
        items: CONSENT_STATUSES.map((status) => ({
          label: t(`prospecting.consent.status.${status}`),
          caption:
            status === 'refused' && lead.status === 'active'
              ? t('prospecting.consent.refusedCaption')
              : undefined,
          ...CONSENT_ICONS[status],
          isSelected: status === lead.contact.consentStatus,
          onSelect: () => recordConsent(lead, status),
        })),
      }),
  };
}
