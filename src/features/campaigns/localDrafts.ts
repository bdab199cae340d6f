import { z } from 'zod';
import type { UserStorage } from '@/sync/UserStorage';
import { SEGMENTS } from '@domain/records';

const KEY_PREFIX = 'campaignDraft/';

const localDraftSchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  content: z.object({
    segment: z.enum(SEGMENTS),
    subject: z.string(),
    body: z.string(),
    excludedContactIds: z.array(z.string()),
  }),
});

/** Text that the server does not have yet, kept for when the phone is offline or the system ends the app. */
export type LocalDraft = z.infer<typeof localDraftSchema>;

/** Returns null for a corrupt value, so that it does not hide the other drafts. */
function parseLocalDraft(json: string | null): LocalDraft | null {
  try {
    return localDraftSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

export async function readLocalDrafts(storage: UserStorage): Promise<LocalDraft[]> {
  const items = await storage.readItems(KEY_PREFIX);
  return [...items.values()].flatMap((json) => parseLocalDraft(json) ?? []);
}

export async function readLocalDraft(storage: UserStorage, id: string): Promise<LocalDraft | null> {
  return parseLocalDraft(await storage.readItem(KEY_PREFIX + id));
}

/** A null `draft` removes the item. */
export function writeLocalDraft(storage: UserStorage, id: string, draft: LocalDraft | null): Promise<void> {
  const key = KEY_PREFIX + id;
  return draft === null ? storage.removeItems([key]) : storage.writeItem(key, JSON.stringify(draft));
}
