import type { Tone } from '@/theme/colors';
import type { Campaign, CampaignRecipient } from './api/campaignsApi';

export const STATUS_TONES: Record<Campaign['status'] | CampaignRecipient['status'], Tone> = {
  draft: 'amber',
  queued: 'slate',
  sending: 'sky',
  sent: 'emerald',
  failed: 'red',
  skipped: 'amber',
};
