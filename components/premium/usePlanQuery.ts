import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Plan } from '@/lib/premium/types';
import { useServices } from '@/lib/services/ServicesContext';

/** Requests the plan on every mount, so that a cached price is never shown. */
export function usePlanQuery(): UseQueryResult<Plan | null> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plan'],
    queryFn: () => billing.getPlan(),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}
