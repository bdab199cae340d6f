import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/runtime';
import { buildPlanCatalog, type PlanCatalog } from '../planCatalog';

export function usePlanCatalog(): UseQueryResult<PlanCatalog> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['planCatalog'],
    queryFn: async () => buildPlanCatalog(await billing.getPlans()),
  });
}
