import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { openMenu } from '@/components/sheets/openMenu';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useFormatters } from '@/i18n/formatters';
import type { Tone } from '@/theme/colors';
import { getLocalDate } from '@/utils/localDates';
import { CONSENT_STATUSES, type ConsentStatus, type Contact } from '@domain/records';

const CONSENT_APPEARANCES: Record<ConsentStatus, { icon: IconName; tone: Tone }> = {
  unknown: { icon: 'shield-outline', tone: 'slate' },
  granted: { icon: 'shield-checkmark', tone: 'emerald' },
  refused: { icon: 'hand-left', tone: 'red' },
};

export function ConsentRow({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const submitMutations = useSubmitMutations();
  const date = contact.consentAt && formatDate(getLocalDate(contact.consentAt), 'shortWithYear');

  async function changeConsent(consentStatus: ConsentStatus): Promise<void> {
    if (consentStatus === contact.consentStatus) return;
    await submitMutations(
      [{ type: 'contact.update', input: { id: contact.id, changes: { consentStatus } } }],
      {
        undoMessage: t('network.form.savedToast'),
      },
    );
  }

  function openConsentMenu(): Promise<void> {
    return openMenu({
      title: t('network.detail.consent'),
      subtitle: contact.name,
      items: CONSENT_STATUSES.map((status) => ({
        ...CONSENT_APPEARANCES[status],
        label: t(`network.detail.consentStatus.${status}`),
        caption: status === 'refused' ? t('network.form.refusedHint') : undefined,
        isSelected: status === contact.consentStatus,
        onSelect: () => changeConsent(status),
      })),
    });
  }

  return (
    <ListRow
      title={t(`network.detail.consentStatus.${contact.consentStatus}`)}
      caption={date ? t('network.detail.consentDated', { date }) : t('network.detail.consent')}
      leading={<IconTile {...CONSENT_APPEARANCES[contact.consentStatus]} />}
      hasChevron
      onPress={openConsentMenu}
    />
  );
}
