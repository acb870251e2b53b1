import { useQuery } from '@tanstack/react-query';

import { sortPlans } from '@/lib/premium-offer';

import { useServices } from './use-services';

/** The store's plans, fetched each time the Paywall opens. `plans` is empty while loading and after a failure. */
export function usePlans() {
  const { billing } = useServices();
  const { data, isSuccess, isFetching, refetch } = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    select: sortPlans,
    gcTime: 0,
  });
  return { plans: isSuccess ? data : [], isFetching, reloadPlans: () => void refetch() };
}
