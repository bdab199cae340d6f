import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { TextLink } from '@/components/TextLink';
import { TYPOGRAPHY } from '@/theme/tokens';
import type { Contact } from '@domain/records';

/** Both headers have this height, so that the list does not move when a selection starts. */
const TAB_TITLE_HEIGHT = TYPOGRAPHY.title.lineHeight + TYPOGRAPHY.caption.lineHeight;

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
      <Column justify="center" style={{ minHeight: TAB_TITLE_HEIGHT }}>
        {listedIds.length > 0 && (
          <TextLink
            label={t(areAllSelected ? 'network.selection.deselectAll' : 'network.selection.selectAll')}
            onPress={() => onSelectedChange(listedIds, !areAllSelected)}
          />
        )}
      </Column>
    </Header>
  );
}
