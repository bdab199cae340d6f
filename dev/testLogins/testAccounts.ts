import type { AxiosInstance } from 'axios';
import { createId } from '@/utils/ids';
import { addDaysToTimestamp } from '@domain/dates';

const SUBJECT_SUFFIX_LENGTH = 8;

export interface TestAccount {
  subject: string;
  /** Empty before onboarding. */
  displayName: string;
}

export interface TestLogin {
  subject: string;
  /** Ends the account's trial before the app signs in. */
  endsTrial?: boolean;
}

export async function fetchTestAccounts(httpClient: AxiosInstance): Promise<TestAccount[]> {
  return (await httpClient.get<TestAccount[]>('/dev/accounts')).data;
}

export function generateSubject(prefix: string): string {
  return `${prefix}-${createId().slice(0, SUBJECT_SUFFIX_LENGTH)}`;
}

/** Creates the account if it does not exist. */
export async function endTrial(httpClient: AxiosInstance, subject: string): Promise<void> {
  const trialEndsAt = addDaysToTimestamp(new Date().toISOString(), -1);
  await httpClient.put(`/dev/accounts/${subject}`, { profile: { trialEndsAt } });
}
