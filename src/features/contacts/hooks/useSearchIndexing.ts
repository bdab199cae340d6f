import { useEffect } from 'react';
import { indexContacts, type SearchableContact } from '../contactSearch';

const BATCH_SIZE = 200;

/** Indexes `contacts` in small batches between frames, so that the first keystroke is as fast as the others. */
export function useSearchIndexing(contacts: readonly SearchableContact[]): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleBatch(startIndex: number): void {
      if (startIndex >= contacts.length) return;
      timer = setTimeout(() => {
        indexContacts(contacts.slice(startIndex, startIndex + BATCH_SIZE));
        scheduleBatch(startIndex + BATCH_SIZE);
      }, 0);
    }
    scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [contacts]);
}
