import { useEffect, useState } from 'react';
import { useServices } from '@/runtime';

/** Replaces `useIsOnline`, which needs a session. */
export function useIsConnected(): boolean {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.onChange(setIsConnected), [connectivity]);
  return isConnected;
}
