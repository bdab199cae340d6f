import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { openMenu } from '@/components/sheets/openMenu';
import { SEGMENT_ICONS, SEGMENT_TONES } from '@/features/contacts/appearance';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { DEFAULT_CADENCE_DAYS } from '@domain/cadence';
import { SEGMENTS, type Contact, type Segment } from '@domain/records';
import { useDeleteContacts } from '../../hooks/useDeleteContacts';

interface SelectionActionsProps {
  contacts: readonly Contact[];
  onComplete: () => void;
}

export function SelectionActions({ contacts, onComplete }: SelectionActionsProps): ReactNode {
  const { t } = useTranslation();
  const submitMutations = useSubmitMutations();
  const deleteContacts = useDeleteContacts();
  const count = contacts.length;

  async function changeSegment(segment: Segment): Promise<void> {
    const isSaved = await submitMutations(
      contacts.map(({ id }) => ({ type: 'contact.update', input: { id, changes: { segment } } })),
      {
        undoMessage: t('network.selection.movedToast', {
          count,
          segment: t(`terms.segmentGroup.${segment}`),
        }),
      },
    );
    if (isSaved) onComplete();
  }

  function openSegmentMenu(): Promise<void> {
    return openMenu({
      title: t('network.selection.changeSegment'),
      subtitle: t('network.selection.changeSegmentSubtitle', { count }),
      items: SEGMENTS.map((segment) => ({
        label: t(`terms.segmentGroup.${segment}`),
        caption: t('network.cadence.interval', { count: DEFAULT_CADENCE_DAYS[segment] }),
        icon: SEGMENT_ICONS[segment],
        tone: SEGMENT_TONES[segment],
        onSelect: () => changeSegment(segment),
      })),
    });
  }

  async function deleteSelection(): Promise<void> {
    if (await deleteContacts(contacts)) onComplete();
  }

  return (
    <Row gap={12} align="stretch">
      <Button variant="danger" label={t('common.delete')} disabled={count === 0} onPress={deleteSelection} />
      <Button
        flex={1}
        label={t('network.selection.changeSegment')}
        disabled={count === 0}
        onPress={openSegmentMenu}
      />
    </Row>
  );
}
