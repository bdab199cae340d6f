import { useQuery } from '@tanstack/react-query';
import { useNotificationPermission } from '@/features/reminders/hooks/useNotificationPermission';
import { useServices } from '@/runtime';

/** Registers for push once notifications are allowed. Returns null until the phone has a token. */
export function usePushToken(): string | null {
  const { push } = useServices();
  const { permission } = useNotificationPermission();
  const { data: token = null } = useQuery({
    queryKey: ['pushToken'],
    queryFn: () => push.register(),
    enabled: permission === 'granted',
  });
  return token;
}
