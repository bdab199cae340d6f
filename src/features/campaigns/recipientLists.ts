import { searchContacts } from '@/features/contacts/contactSearch';
import type { AudienceEntry } from '@domain/campaignAudience';
import type { CampaignRecipient } from './api/campaignsApi';

/** Returns the entries that match `query`, with those who cannot receive the campaign last. */
export function searchAudience(audience: readonly AudienceEntry[], query: string): AudienceEntry[] {
  const contacts = audience.map(({ contact }) => contact);
  const matchingContacts = new Set(searchContacts(contacts, query));
  const entries = audience.filter(({ contact }) => matchingContacts.has(contact));
  return [
    ...entries.filter(({ blockReason }) => blockReason === null),
    ...entries.filter(({ blockReason }) => blockReason !== null),
  ];
}

/** Returns the excluded ids after `contactIds` are ticked or unticked. */
export function updateExclusions(
  excludedIds: readonly string[],
  contactIds: readonly string[],
  isChecked: boolean,
): string[] {
  const changedIds = new Set(contactIds);
  const unchangedIds = excludedIds.filter((id) => !changedIds.has(id));
  return isChecked ? unchangedIds : [...unchangedIds, ...contactIds];
}

/** Failed recipients come first, then skipped ones. Each group keeps its name order. */
export function sortRecipientsByResult(recipients: readonly CampaignRecipient[]): CampaignRecipient[] {
  return [
    ...recipients.filter(({ status }) => status === 'failed'),
    ...recipients.filter(({ status }) => status === 'skipped'),
    ...recipients.filter(({ status }) => status !== 'failed' && status !== 'skipped'),
  ];
}
