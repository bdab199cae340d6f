import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';

const MAIL_DIRECTORY = path.join(__dirname, '../../server/.mail');

/** Returns the source of each message that the dev SMTP server has saved for `agent`, oldest first. */
export async function readSentMail(agent) {
  const messages = [];
  for (const fileName of (await readdir(MAIL_DIRECTORY)).sort())
    messages.push(await readFile(path.join(MAIL_DIRECTORY, fileName), 'utf8'));
  return messages.filter((message) => message.includes(agent.profile.email));
}

/** Waits for the first message of `agent` and returns its unsubscribe link. */
export async function waitForUnsubscribeUrl(agent) {
  await expect.poll(() => readSentMail(agent)).not.toEqual([]);
  const [message] = await readSentMail(agent);
  return /^List-Unsubscribe:\s*<(.+)>/m.exec(message)[1];
}
