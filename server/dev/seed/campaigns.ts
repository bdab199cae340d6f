import { randomUUID } from 'node:crypto';
import type { OwnerTransaction } from '../../src/db/transactions.ts';
import { buildAudience, selectRecipients } from '../../src/domain/campaignAudience.ts';
import { addDaysToTimestamp, type Timestamp } from '../../src/domain/dates.ts';
import type { Contact, Segment } from '../../src/domain/records.ts';
import type { Records } from '../../src/domain/recordSet.ts';
import {
  incrementResultCount,
  markCampaignSending,
  updateCampaignStatus,
  upsertDraft,
} from '../../src/modules/campaigns/queries.ts';
import { insertRecipients, updateRecipientResults } from '../../src/modules/campaigns/recipientQueries.ts';
import { hashEmail } from '../../src/modules/unsubscribe/service.ts';

/** Positions count from 1, in name order. */
interface DeliverySeed {
  rejectedPositions: number[];
  unsubscribedPositions: number[];
}

interface CampaignSeed {
  daysAgo: number;
  segment: Segment;
  subject: string;
  body: string;
  /** Absent for a draft. */
  delivery?: DeliverySeed;
}

const CAMPAIGNS: CampaignSeed[] = [
  {
    daysAgo: 24,
    segment: 'client',
    subject: 'What homes sold for near you',
    body: 'Hello {firstName},\n\nI have just gone through this quarter’s sales in Lyon, street by street. If you would like the figures for your own neighbourhood, reply to this email and I will send them over.\n\nKind regards,',
    delivery: { rejectedPositions: [], unsubscribedPositions: [4, 19, 33] },
  },
  {
    daysAgo: 3,
    segment: 'partner',
    subject: 'Breakfast is on me, {firstName}',
    body: 'Hello {firstName},\n\nI am getting the people I most enjoy working with around one table next month: brokers, notaries, surveyors and builders. Would a Tuesday or a Thursday morning suit you better?\n\nSee you soon,',
    delivery: { rejectedPositions: [3, 11], unsubscribedPositions: [] },
  },
  {
    daysAgo: 1,
    segment: 'client',
    subject: 'How is life at home, {firstName}?',
    body: 'Hello {firstName},\n\nI hope you and yours are well. If you are curious about what your home is worth this year, just reply and I will take a look.',
  },
];

async function seedDelivery(
  transaction: OwnerTransaction,
  id: string,
  recipients: Contact[],
  { rejectedPositions }: DeliverySeed,
  sentAt: Timestamp,
): Promise<void> {
  const contactIds = recipients.map((contact) => contact.id);
  await insertRecipients(transaction, id, contactIds);
  const campaign = { id, recipientCount: contactIds.length, usageMonth: sentAt.slice(0, 7) };
  await markCampaignSending(transaction, campaign, sentAt);

  const rejectedResult = { status: 'failed', reason: 'rejected' } as const;
  const sentResult = { status: 'sent', reason: null } as const;
  for (const position of rejectedPositions)
    await updateRecipientResults(transaction, id, { status: 'queued', position }, rejectedResult);
  const sentCount = await updateRecipientResults(transaction, id, { status: 'queued' }, sentResult);
  await incrementResultCount(transaction, id, 'failed', rejectedPositions.length, sentAt);
  await incrementResultCount(transaction, id, 'sent', sentCount, sentAt);
  await updateCampaignStatus(transaction, id, 'sent', sentAt);
}

async function seedUnsubscribes(
  { client, ownerId }: OwnerTransaction,
  recipients: Contact[],
  { unsubscribedPositions }: DeliverySeed,
  createdAt: Timestamp,
): Promise<void> {
  const emails = unsubscribedPositions.flatMap((position) => recipients[position - 1]?.email ?? []);
  await client.query(
    'INSERT INTO keyfolk.unsubscribes (owner_id, email_hash, created_at) SELECT $1, unnest($2::text[]), $3',
    [ownerId, emails.map((email) => hashEmail(ownerId, email)), createdAt],
  );
}

export async function seedCampaigns(
  transaction: OwnerTransaction,
  records: Records,
  now: Timestamp,
): Promise<void> {
  for (const { daysAgo, delivery, ...content } of CAMPAIGNS) {
    const id = randomUUID();
    const timestamp = addDaysToTimestamp(now, -daysAgo);
    await upsertDraft(transaction, id, { ...content, excludedContactIds: [] }, timestamp);
    if (!delivery) continue;
    const audience = buildAudience([...records.contacts.values()], content.segment, new Set());
    const recipients = selectRecipients(audience, []);
    await seedDelivery(transaction, id, recipients, delivery, timestamp);
    await seedUnsubscribes(transaction, recipients, delivery, timestamp);
  }
}
