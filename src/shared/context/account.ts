import { PLAN_LIMITS, type Account, type PlanLimits } from '@giebel/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../infrastructure';
import { useUserSession } from './userSession';

/** Observes the account. Each sync refreshes it, so this hook sends no request. */
export function useAccount(): Account {
  const { store, getAccount } = useUserSession();
  const { data } = useQuery<Account>({
    queryKey: queryKeys.account(store.userId),
    queryFn: skipToken,
  });
  return data ?? getAccount();
}

export function usePlanLimits(): PlanLimits {
  return PLAN_LIMITS[useAccount().plan];
}
