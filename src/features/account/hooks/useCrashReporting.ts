import { useEffect } from 'react';
import { useServices } from '@/runtime';
import { useSessionState } from '@/session/useSession';
import { useSettings } from '@/settings/useSettings';

/** Reports crashes only while a signed-in agent has agreed to it. Mounted once, at the root. */
export function useCrashReporting(): void {
  const { crashReporter } = useServices();
  const { settings, isLoaded, updateSettings } = useSettings();
  const { status, session } = useSessionState();
  const hasSessionEnded = status === 'signedOut' || status === 'expired';
  const isConsentKnown = isLoaded && (session !== null || hasSessionEnded);
  const consentingUserId = settings.crashReportsEnabled ? session?.userId : undefined;

  // The next agent to sign in on this phone has not agreed.
  useEffect(() => {
    if (isLoaded && hasSessionEnded) updateSettings({ crashReportsEnabled: false });
  }, [isLoaded, hasSessionEnded, updateSettings]);

  // Until the consent is known, the reporter keeps the state of the previous launch.
  useEffect(() => {
    if (!isConsentKnown) return;
    const update = consentingUserId
      ? crashReporter.enableReports(consentingUserId)
      : crashReporter.disableReports();
    update.catch((error: unknown) => crashReporter.recordError(error));
  }, [crashReporter, isConsentKnown, consentingUserId]);
}
