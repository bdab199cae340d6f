import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { TextLink } from '@/components/TextLink';
import type { Contact } from '@domain/records';

interface SelectionHeaderProps {
  selectedContacts: readonly Contact[];
  /** The contacts that match the search and the segment filter. "Select all" applies to them. */
  listedContacts: readonly Contact[];
  onSelectedChange: (ids: readonly string[], isSelected: boolean) => void;
  onClose: () => void;
}

export function SelectionHeader({
  selectedContacts,
  listedContacts,
  onSelectedChange,
  onClose,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const count = selectedContacts.length;
  const selectedIds = new Set(selectedContacts.map(({ id }) => id));
  const listedIds = listedContacts.map(({ id }) => id);
  const areAllSelected = listedIds.every((id) => selectedIds.has(id));
  return (
    <Header
      variant="close"
      title={count === 0 ? t('network.selection.emptyTitle') : t('network.selection.title', { count })}
      onBack={onClose}
    >
      {listedIds.length > 0 && (
        <TextLink
          label={t(areAllSelected ? 'network.selection.deselectAll' : 'network.selection.selectAll')}
          onPress={() => onSelectedChange(listedIds, !areAllSelected)}
        />
      )}
    </Header>
  );
}
