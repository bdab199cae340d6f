import { useMutation } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { t } from 'i18next';
import { showToast } from '@/components/Toast';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { useSession } from '@/session/useSession';
import { playSuccessHaptic } from '@/utils/haptics';
import type { CampaignDetail } from '../api/campaignsApi';
import { CAMPAIGNS_KEY, getCampaignKey } from './useCampaignQueries';

type SendRequest = (httpClient: AxiosInstance) => Promise<CampaignDetail>;

interface QueueRequest {
  isQueuing: boolean;
  /** Resolves to false after it has shown why nothing was queued. */
  queueMail: (sendRequest: SendRequest) => Promise<boolean>;
}

/** Runs a request that sends or retries a campaign. */
export function useQueueRequest(): QueueRequest {
  const { engine, httpClient, queryClient } = useSession();
  const handleError = useErrorHandler();

  async function queueMail(sendRequest: SendRequest): Promise<boolean> {
    // Without the latest changes, the server could mail someone who has just refused or been deleted.
    if (!(await engine.flushChanges())) {
      const errorCode = engine.store.getState().syncErrorCode ?? 'unknown_error';
      showToast({ message: t(`errors.${errorCode}`), isError: true });
      return false;
    }
    try {
      const campaign = await sendRequest(httpClient);
      queryClient.setQueryData(getCampaignKey(campaign.id), campaign);
      playSuccessHaptic();
      return true;
    } catch (error) {
      handleError(error);
      return false;
    } finally {
      void queryClient.invalidateQueries({ queryKey: CAMPAIGNS_KEY });
      void engine.runSync();
    }
  }

  const { isPending, mutateAsync } = useMutation({ mutationFn: queueMail });
  return { isQueuing: isPending, queueMail: mutateAsync };
}
