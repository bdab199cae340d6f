import { createHttpClient } from '@/api/httpClient';
import { openSheet } from '@/components/sheets/sheetStore';
import type { IdentityProvider } from '@/services/interfaces/identityProvider';
import type { Services } from '@/services/services';
import { listFakeControls } from './fakeControls';
import { endTrial, fetchTestAccounts, type TestLogin } from './testAccounts';
import { TestLoginSheet } from './TestLoginSheet';

export function createTestLoginProvider(services: Omit<Services, 'identityProvider'>): IdentityProvider {
  const httpClient = createHttpClient(services.apiUrl);

  async function requestIdToken(): Promise<string | null> {
    const accounts = await fetchTestAccounts(httpClient);
    const login = await openSheet<TestLogin>((closeSheet) => (
      <TestLoginSheet accounts={accounts} controls={listFakeControls(services)} onClose={closeSheet} />
    ));
    if (!login) return null;
    if (login.endsTrial) await endTrial(httpClient, login.subject);
    return `dev:${login.subject}`;
  }

  return { buttonLabel: null, requestIdToken };
}
