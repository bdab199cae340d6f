import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/runtime';
import type { NotificationPermission } from '@/services/interfaces/reminders';
import { useAppStateListener } from '@/utils/useAppStateListener';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Resolves to true when notifications are allowed. */
  requestPermission: () => Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => reminders.getPermission(),
  });

  // The agent can change the permission in the system settings.
  useAppStateListener((status) => {
    if (status === 'active') void refetch({ cancelRefetch: false });
  });

  async function requestPermission(): Promise<boolean> {
    const result = await reminders.requestPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    return result === 'granted';
  }

  return { permission, requestPermission };
}
