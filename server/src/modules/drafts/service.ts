import { runOwnerTransaction, type OwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Timestamp } from '../../domain/dates.ts';
import { isEmailPurpose } from '../../domain/drafts.ts';
import { calculateRemainingCount } from '../../domain/entitlements.ts';
import type { Profile } from '../../domain/records.ts';
import { HttpError } from '../../http/errors.ts';
import { updateProfile } from '../profile/queries.ts';
import { assertProAccess, getDateInTimeZone, lockOwner, type Owner } from '../profile/service.ts';
import { composeEmail, composeMessage } from './composer.ts';
import { loadMessageFacts } from './messageFacts.ts';
import type { DraftRequest, DraftResponse } from './schemas.ts';
import { VERSION_INDEXES } from './templates/types.ts';

function assertAiUseAvailable({ entitlements: { aiUseLimit }, profile: { aiUsesMonth } }: Owner): void {
  if (calculateRemainingCount(aiUseLimit, aiUsesMonth) === 0)
    throw new HttpError(
      'ai_cap_reached',
      `monthly AI cap reached: limit=${aiUseLimit}, aiUsesMonth=${aiUsesMonth}`,
    );
}

async function composeVersions(
  transaction: OwnerTransaction,
  request: DraftRequest,
  profile: Profile,
  now: Timestamp,
): Promise<DraftResponse[]> {
  const { purpose, segment, tone, locale = profile.locale } = request;
  const styles = VERSION_INDEXES.map((versionIndex) => ({ locale, tone, versionIndex }));
  if (segment === undefined) {
    const today = getDateInTimeZone(now, profile.timeZone);
    const facts = await loadMessageFacts(transaction, request, profile.displayName, today);
    return styles.map((style) => composeMessage(facts, style));
  }
  if (!isEmailPurpose(purpose))
    throw new HttpError('invalid_input', `the purpose requires contactId: purpose=${purpose}`);
  return styles.map((style) => composeEmail(purpose, segment, style));
}

/** Rotates with the use count, so that a repeated request gives another text without stored state. */
function selectVersion(
  versions: DraftResponse[],
  useCount: number,
  previousBody: string | undefined,
): DraftResponse {
  const startIndex = useCount % versions.length;
  const version = [...versions.slice(startIndex), ...versions].find(({ body }) => body !== previousBody);
  if (!version) throw new Error(`every version equals previousBody: versionCount=${versions.length}`);
  return version;
}

/** A refused request rolls back, so it counts no AI use. */
export function createDraft(
  { pool, getCurrentTime }: Dependencies,
  ownerId: string,
  request: DraftRequest,
): Promise<DraftResponse> {
  return runOwnerTransaction(pool, ownerId, async (transaction) => {
    const now = getCurrentTime();
    const owner = await lockOwner(transaction, now);
    assertProAccess(owner);
    assertAiUseAvailable(owner);
    const { profile } = owner;
    const versions = await composeVersions(transaction, request, profile, now);
    await updateProfile(transaction, { ...profile, aiUsesMonth: profile.aiUsesMonth + 1 });
    return selectVersion(versions, profile.aiUsesMonth, request.previousBody);
  });
}
