import { t } from 'i18next';
import { useCallback } from 'react';
import { startClosingAllSheets } from '@/components/sheets/sheetStore';
import { showToast } from '@/components/Toast';
import { openPaywall, type PaywallReason } from '@/features/plans/paywallRoute';
import { useServices } from '@/runtime';
import { getErrorCode, type ErrorCode } from '@/sync/errorCodes';

const PAYWALL_REASONS: Partial<Record<ErrorCode, PaywallReason>> = {
  plan_required: 'general',
  contact_limit_reached: 'contactLimit',
  ai_cap_reached: 'aiCap',
  email_cap_reached: 'emailCap',
};

export function getErrorMessage(error: unknown): string {
  return t(`errors.${getErrorCode(error)}`);
}

/** Returns `handleError` for a failed action: a plan limit opens the Paywall, anything else shows a toast. */
export function useErrorHandler(): (error: unknown) => void {
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      const code = getErrorCode(error);
      if (code === 'unknown_error' || code === 'storage_error') crashReporter.recordError(error);
      const paywallReason = PAYWALL_REASONS[code];
      if (!paywallReason) return showToast({ message: getErrorMessage(error), isError: true });
      // A sheet would cover the Paywall.
      startClosingAllSheets();
      openPaywall(paywallReason);
    },
    [crashReporter],
  );
}
