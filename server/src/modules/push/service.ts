import type { Dependencies } from '../../dependencies.ts';
import type { Profile } from '../../domain/records.ts';
import type { PushMessage } from './pushSender.ts';

/** Call it after the transaction commits. A failure is logged and does not fail the caller. */
export async function sendPushToOwner(
  { pushSender, logger }: Dependencies,
  profile: Profile,
  message: PushMessage,
): Promise<void> {
  if (pushSender === null || profile.pushToken === null) return;
  try {
    await pushSender.sendPush(profile.pushToken, message);
  } catch (error) {
    logger.warn({ err: error, ownerId: profile.id }, 'push delivery failed');
  }
}
