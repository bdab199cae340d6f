import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';
import { getAppLocale } from '@/i18n/formatters';
import { useRuntime } from '@/runtime';
import { getErrorCode, type ErrorCode } from '@/sync/errorCodes';
import { normalizeReferralCode } from '@domain/referralCode';
import { selectCountryCode, selectTimeZone } from '../deviceRegion';

export type SignInFailure = ErrorCode | 'cancelled';

interface SignInState {
  isBusy: boolean;
  /** Why the last attempt opened no session. */
  failure: SignInFailure | null;
  signIn: (referralCode: string | null) => Promise<void>;
  clearFailure: () => void;
}

export function useSignIn(): SignInState {
  const { services, sessionManager } = useRuntime();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  function createSession(idToken: string, referralCode: string | null): Promise<void> {
    return sessionManager.signIn({
      idToken,
      referralCode: normalizeReferralCode(referralCode ?? '') || null,
      timeZone: selectTimeZone(getCalendars()[0].timeZone),
      countryCode: selectCountryCode(getLocales().map((locale) => locale.regionCode)),
      locale: getAppLocale(),
    });
  }

  async function signIn(referralCode: string | null): Promise<void> {
    setIsBusy(true);
    setFailure(null);
    try {
      const idToken = await services.identityProvider.requestIdToken();
      if (idToken === null) setFailure('cancelled');
      else await createSession(idToken, referralCode);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unknown_error') services.crashReporter.recordError(error);
      setFailure(code);
    }
    setIsBusy(false);
  }

  return { isBusy, failure, signIn, clearFailure: () => setFailure(null) };
}
