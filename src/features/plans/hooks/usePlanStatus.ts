import { useShallow } from 'zustand/react/shallow';
import { useProfile } from '@/sync/hooks';
import { useClock } from '@/utils/clock';
import { getPlanStatus, type PlanStatus } from '../planStatus';

export function usePlanStatus(): PlanStatus {
  const profile = useProfile();
  return useClock(useShallow(({ now }) => getPlanStatus(profile, now)));
}
