import { compareStrings } from '@domain/text';
import type { Campaign } from './api/campaignsApi';
import type { LocalDraft } from './localDrafts';

export interface DraftItem extends Pick<Campaign, 'id' | 'segment' | 'subject' | 'updatedAt'> {
  type: 'draft';
  isOnServer: boolean;
  hasLocalChanges: boolean;
}

export type CampaignListItem = DraftItem | { type: 'campaign'; id: string; campaign: Campaign };

/** Drafts come first, newest first. A local draft replaces the server's, unless the campaign has been sent. */
export function buildCampaignListItems(
  campaigns: readonly Campaign[],
  localDrafts: readonly LocalDraft[],
): CampaignListItem[] {
  const draftItems = new Map<string, DraftItem>();
  const campaignItems = new Map<string, CampaignListItem>();
  for (const campaign of campaigns) {
    const { id } = campaign;
    if (campaign.status !== 'draft') campaignItems.set(id, { type: 'campaign', id, campaign });
    else draftItems.set(id, { ...campaign, type: 'draft', isOnServer: true, hasLocalChanges: false });
  }
  for (const { id, updatedAt, content } of localDrafts) {
    if (campaignItems.has(id)) continue;
    const isOnServer = draftItems.has(id);
    draftItems.set(id, { ...content, type: 'draft', id, updatedAt, isOnServer, hasLocalChanges: true });
  }
  const sortedDrafts = [...draftItems.values()].sort((left, right) =>
    compareStrings(right.updatedAt, left.updatedAt),
  );
  return [...sortedDrafts, ...campaignItems.values()];
}
