import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SheetHost } from '@/components/sheets/SheetHost';
import { useRuntime } from '@/runtime';

export function SignInScreen(): ReactNode {
  const { services, sessionManager } = useRuntime();

  async function signIn(): Promise<void> {
    const idToken = await services.identityProvider.requestIdToken();
    if (idToken)
      await sessionManager.signIn({ idToken, timeZone: 'Europe/Paris', locale: 'en', countryCode: 'FR' });
  }

  return (
    <SheetHost>
      <Screen>
        <Button label="Sign in or create an account" onPress={signIn} />
      </Screen>
    </SheetHost>
  );
}
