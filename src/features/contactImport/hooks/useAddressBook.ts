import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { useServices } from '@/runtime';
import type { AddressBookPermission } from '@/services/interfaces/addressBook';
import { useProfile } from '@/sync/hooks';
import { useAppStateListener } from '@/utils/useAppStateListener';
import { buildCandidates, type ImportCandidate } from '../importCandidates';

const QUERY_KEY = ['addressBook'];
const PERMISSION_QUERY_KEY = [...QUERY_KEY, 'permission'];
/** The address book leaves memory with the screen, and is too large to compare between reads. */
const QUERY_OPTIONS = { gcTime: 0, structuralSharing: false, refetchOnWindowFocus: false };

interface AddressBookState {
  /** Undefined while it loads, like `candidates`. */
  permission: AddressBookPermission | undefined;
  candidates: ImportCandidate[] | undefined;
  hasError: boolean;
  requestPermission: () => Promise<void>;
  extendLimitedAccess: () => Promise<void>;
  reloadAddressBook: () => Promise<void>;
}

export function useAddressBook(): AddressBookState {
  const { addressBook } = useServices();
  const { countryCode } = useProfile();
  const queryClient = useQueryClient();
  const handleError = useErrorHandler();

  const { data: permission, isLoadingError: hasPermissionError } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => addressBook.getPermission(),
  });
  const { data: candidates, isLoadingError: hasReadError } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: [...QUERY_KEY, 'candidates', permission, countryCode],
    queryFn: async () => buildCandidates(await addressBook.readEntries(), countryCode),
    enabled: permission === 'granted' || permission === 'limited',
  });

  function reloadAddressBook(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await addressBook.requestPermission());
  }

  // The permission and the entries can both change while the user is in another app.
  useAppStateListener((status) => {
    if (status === 'active') void reloadAddressBook();
  });

  return {
    permission,
    candidates,
    hasError: hasPermissionError || hasReadError,
    requestPermission: () => requestPermission().catch(handleError),
    extendLimitedAccess: () => addressBook.presentAccessPicker().then(reloadAddressBook, handleError),
    reloadAddressBook,
  };
}
