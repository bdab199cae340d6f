import { t } from 'i18next';
import { getFormatters } from '@/i18n/formatters';
import { getLocalDate } from '@/utils/localDates';
import { BLOCK_REASONS, type AudienceEntry } from '@domain/campaignAudience';
import { FIRST_NAME_PLACEHOLDER } from '@domain/campaignMessage';
import type { Campaign } from './api/campaignsApi';

/** For a subject that is shown without a recipient. */
export function formatSubject(subject: string): string {
  return (
    subject.trim().split(FIRST_NAME_PLACEHOLDER).join(t('campaigns.firstName')) || t('campaigns.noSubject')
  );
}

export function formatSegmentAndDate(
  campaign: Pick<Campaign, 'segment' | 'updatedAt'> & Partial<Pick<Campaign, 'queuedAt'>>,
): string {
  const date = getFormatters().formatDate(getLocalDate(campaign.queuedAt ?? campaign.updatedAt));
  return `${t(`terms.segmentGroup.${campaign.segment}`)} · ${date}`;
}

export function formatSentCount({ sent, recipientCount }: Campaign): string {
  const { formatNumber } = getFormatters();
  return t('campaigns.sentCount', {
    count: sent,
    sent: formatNumber(sent),
    total: formatNumber(recipientCount),
  });
}

/** Says how many of `audience` receive the campaign, and why the others do not. */
export function describeAudience(
  segment: Campaign['segment'],
  audience: readonly AudienceEntry[],
  recipientCount: number,
): { title: string; caption: string } {
  const { formatNumber } = getFormatters();
  const countEntries = (reason: AudienceEntry['blockReason']): number =>
    audience.filter(({ blockReason }) => blockReason === reason).length;
  const omissions = [
    ...BLOCK_REASONS.map((reason) => ({ reason, count: countEntries(reason) })),
    { reason: 'unticked' as const, count: countEntries(null) - recipientCount },
  ];
  const omissionTexts = omissions
    .filter(({ count }) => count > 0)
    .map(({ reason, count }) => t(`campaigns.audience.omitted.${reason}`, { count }));
  return {
    title: t('campaigns.audience.summary', {
      count: recipientCount,
      segment: t(`terms.segmentGroup.${segment}`),
      recipients: formatNumber(recipientCount),
      total: formatNumber(audience.length),
    }),
    caption: omissionTexts.join(' · ') || t('campaigns.audience.nobodyOmitted'),
  };
}
