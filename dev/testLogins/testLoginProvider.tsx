import type { IdentityProvider } from '@/services/interfaces/identityProvider';
import type { Services } from '@/services/services';

export function createTestLoginProvider(_services: Omit<Services, 'identityProvider'>): IdentityProvider {
  return { buttonLabel: null, requestIdToken: async () => 'dev:established' };
}
