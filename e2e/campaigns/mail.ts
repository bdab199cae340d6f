import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';

const MAIL_DIRECTORY = path.join(__dirname, '../../server/.mail');

/** Returns the source of each message that the dev SMTP server has saved for `agent`, oldest first. */
export async function readSentMail(agent) {
  // A file name starts with its time of arrival, and the directory keeps the mail of earlier runs.
  const fileNames = (await readdir(MAIL_DIRECTORY))
    .filter((fileName) => parseInt(fileName, 10) >= Date.parse(agent.profile.createdAt))
    .sort();
  const messages = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(MAIL_DIRECTORY, fileName), 'utf8')),
  );
  return messages.filter((message) => message.includes(agent.profile.email));
}

/** Waits for the first message of `agent` and returns its unsubscribe link. */
export async function waitForUnsubscribeUrl(agent) {
  await expect.poll(() => readSentMail(agent)).not.toEqual([]);
  const [message] = await readSentMail(agent);
  return /^List-Unsubscribe:\s*<(.+)>/m.exec(message)[1];
}
