import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createRequiredTextSchema } from '@/components/forms/fieldSchemas';
import { findUnknownPlaceholder, FIRST_NAME_PLACEHOLDER } from '@domain/campaignMessage';
import { LIMITS } from '@domain/limits';
import { SEGMENTS, type Contact, type Segment } from '@domain/records';
import type { CampaignContent } from './api/campaignsApi';
import type { LocalDraft } from './localDrafts';

export type CampaignForm = UseFormReturn<CampaignContent>;

export const COMPOSER_STEPS = ['audience', 'message', 'preview'] as const;

export type ComposerStep = (typeof COMPOSER_STEPS)[number];

/** What the composer opens with. */
export interface InitialDraft {
  id: string;
  content: CampaignContent;
  /** The local draft that discarding the changes restores. */
  localDraft: LocalDraft | null;
}

export interface TextSelection {
  start: number;
  end: number;
}

function createTemplateSchema(maxLength: number): z.ZodString {
  return createRequiredTextSchema(maxLength).superRefine((text, context) => {
    const placeholder = findUnknownPlaceholder(text);
    if (placeholder) context.addIssue(t('campaigns.message.unknownPlaceholder', { placeholder }));
  });
}

export const campaignFormSchema = z.object({
  segment: z.enum(SEGMENTS),
  excludedContactIds: z.array(z.string()),
  subject: createTemplateSchema(LIMITS.nameLength),
  body: createTemplateSchema(LIMITS.notesLength),
});

export function hasText({ subject, body }: CampaignContent): boolean {
  return subject !== '' || body !== '';
}

/** Blank content is not worth keeping, whichever segment is selected. */
export function hasContentChanges(content: CampaignContent, initialContent: CampaignContent): boolean {
  const { segment, subject, body, excludedContactIds } = content;
  if (!hasText(content) && excludedContactIds.length === 0) return false;
  return (
    subject !== initialContent.subject ||
    body !== initialContent.body ||
    segment !== initialContent.segment ||
    excludedContactIds.join() !== initialContent.excludedContactIds.join()
  );
}

/** A draft can be incomplete, but the server refuses one that is too long. */
export function exceedsLengthLimits({ subject, body }: CampaignContent): boolean {
  return subject.trim().length > LIMITS.nameLength || body.trim().length > LIMITS.notesLength;
}

/** Returns Clients, or else the first segment in which someone has an email. */
export function selectDefaultSegment(contacts: readonly Contact[]): Segment {
  const segments = new Set(contacts.filter(({ email }) => email !== null).map(({ segment }) => segment));
  if (segments.has('client')) return 'client';
  return SEGMENTS.find((segment) => segments.has(segment)) ?? 'client';
}

/** Appends the placeholder when there is no `selection`. */
export function insertFirstNamePlaceholder(text: string, selection: TextSelection | undefined): string {
  if (!selection) return text + FIRST_NAME_PLACEHOLDER;
  return text.slice(0, selection.start) + FIRST_NAME_PLACEHOLDER + text.slice(selection.end);
}
