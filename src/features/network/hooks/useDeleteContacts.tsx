import { t } from 'i18next';
import { openSheet } from '@/components/sheets/sheetStore';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import type { Contact } from '@domain/records';
import { DeleteContactsSheet } from '../components/DeleteContactsSheet';

/** Returns `deleteContacts`, which asks for confirmation first and resolves to false when nothing was deleted. */
export function useDeleteContacts(): (contacts: readonly Contact[]) => Promise<boolean> {
  const submitMutations = useSubmitMutations();
  return async function deleteContacts(contacts) {
    const isConfirmed = await openSheet<boolean>((closeSheet) => (
      <DeleteContactsSheet contacts={contacts} onClose={closeSheet} />
    ));
    if (!isConfirmed) return false;
    return submitMutations(
      contacts.map(({ id }) => ({ type: 'contact.delete', input: { id } })),
      { undoMessage: t('network.deletion.toast', { count: contacts.length }) },
    );
  };
}
