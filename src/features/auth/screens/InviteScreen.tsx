import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useSessionState } from '@/session/useSession';

/** Handles `keyfolk://invite/<code>`. */
export function InviteScreen(): null {
  const { code } = useLocalSearchParams<{ code: string }>();
  const isSignedIn = useSessionState().status === 'signedIn';

  useFocusEffect(
    useCallback(() => {
      // A redirect would mount the destination a second time when the app is already open on it.
      router.dismissTo(isSignedIn ? '/' : { pathname: '/sign-in', params: { referralCode: code } });
    }, [code, isSignedIn]),
  );

  return null;
}
