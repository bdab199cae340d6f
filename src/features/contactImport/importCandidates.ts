import { getNameKey, sortContactsByName } from '@/features/contacts/contactSearch';
import { buildDuplicateIndex, buildDuplicateKeys } from '@/features/contacts/duplicates';
import type { AddressBookEntry } from '@/services/interfaces/addressBook';
import { isMobileNumber } from '@/utils/phone';
import { LIMITS } from '@domain/limits';
import type { Contact } from '@domain/records';
import { cleanText, parseEntry, type ParsedEntry } from './entryParsing';
import { processInBatches } from './processInBatches';

/** One person of the address book. `notes` holds their raw numbers when none is usable. */
export interface ImportCandidate extends Pick<
  Contact,
  'name' | 'phoneE164' | 'email' | 'notes' | 'birthday'
> {
  entryId: string;
  /** Covers all the person's numbers and emails, not only the imported ones. */
  duplicateKeys: string[];
}

function getEntryKeys(entry: ParsedEntry): string[] {
  return buildDuplicateKeys(entry.name, [...entry.phoneNumbers, ...entry.emails]);
}

function mergeEntries(first: ParsedEntry, second: ParsedEntry): ParsedEntry {
  return {
    ...first,
    phoneNumbers: [...new Set([...first.phoneNumbers, ...second.phoneNumbers])],
    rawPhoneNumbers: [...new Set([...first.rawPhoneNumbers, ...second.rawPhoneNumbers])],
    emails: [...new Set([...first.emails, ...second.emails])],
    birthday: first.birthday ?? second.birthday,
  };
}

function addOrMergeEntry(entriesByKey: Map<string, ParsedEntry>, entry: ParsedEntry): void {
  const duplicates = getEntryKeys(entry).flatMap((key) => entriesByKey.get(key) ?? []);
  const mergedEntry = [...duplicates, entry].reduce(mergeEntries);
  for (const key of getEntryKeys(mergedEntry)) entriesByKey.set(key, mergedEntry);
}

function selectPhoneNumber(phoneNumbers: readonly string[]): string | null {
  // Finding a number's type parses it again, which is slow and needless without a choice.
  const mobileNumber = phoneNumbers.length > 1 ? phoneNumbers.find(isMobileNumber) : undefined;
  return mobileNumber ?? phoneNumbers[0] ?? null;
}

function createCandidate(entry: ParsedEntry): ImportCandidate {
  const phoneE164 = selectPhoneNumber(entry.phoneNumbers);
  return {
    entryId: entry.id,
    name: entry.name,
    phoneE164,
    email: entry.emails[0] ?? null,
    notes: phoneE164 === null ? cleanText(entry.rawPhoneNumbers.join(', '), LIMITS.notesLength) : '',
    birthday: entry.birthday,
    duplicateKeys: getEntryKeys(entry),
  };
}

/** Names that start with a digit or have only emoji come last, as in the phone's own list. */
function sortCandidates(candidates: readonly ImportCandidate[]): ImportCandidate[] {
  const sortedCandidates = sortContactsByName(candidates);
  const startsWithLetter = (candidate: ImportCandidate): boolean => /^\D/.test(getNameKey(candidate));
  return [
    ...sortedCandidates.filter(startsWithLetter),
    ...sortedCandidates.filter((candidate) => !startsWithLetter(candidate)),
  ];
}

/** Returns one candidate for each person in `entries`, in name order. Repeated entries are merged. */
export async function buildCandidates(
  entries: readonly AddressBookEntry[],
  countryCode: string,
): Promise<ImportCandidate[]> {
  const entriesByKey = new Map<string, ParsedEntry>();
  await processInBatches(entries, (batch) => {
    const parsedEntries = batch.flatMap((entry) => parseEntry(entry, countryCode) ?? []);
    for (const entry of parsedEntries) addOrMergeEntry(entriesByKey, entry);
  });

  const candidates: ImportCandidate[] = [];
  await processInBatches([...new Set(entriesByKey.values())], (batch) => {
    candidates.push(...batch.map(createCandidate));
  });
  return sortCandidates(candidates);
}

/** Returns the `entryId` of each candidate that duplicates one of `contacts`. */
export function findDuplicateEntryIds(
  candidates: readonly ImportCandidate[],
  contacts: Iterable<Contact>,
): Set<string> {
  const duplicateIndex = buildDuplicateIndex(contacts);
  const duplicates = candidates.filter(({ duplicateKeys }) =>
    duplicateKeys.some((key) => duplicateIndex.has(key)),
  );
  return new Set(duplicates.map(({ entryId }) => entryId));
}
