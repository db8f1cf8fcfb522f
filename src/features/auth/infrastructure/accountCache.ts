import { accountSchema, type Account } from '@giebel/core';
import type { QueryClient } from '@tanstack/react-query';
import type { UserSession } from '../../../shared/context';
import { queryKeys, type ApiClient } from '../../../shared/infrastructure';

/** Keeps the account in queryClient, and calls onChange when its content changes. */
export function createAccountCache(
  queryClient: QueryClient,
  api: ApiClient,
  initialAccount: Account,
  onChange: (account: Account) => void,
): Pick<UserSession, 'getAccount' | 'setAccount' | 'refreshAccount'> {
  const queryKey = queryKeys.account(initialAccount.id);
  const getAccount = () =>
    queryClient.getQueryData<Account>(queryKey) ?? initialAccount;
  // A request that is already in flight may carry an older account.
  const cancelRefresh = () =>
    queryClient.cancelQueries({ queryKey }, { revert: false });
  queryClient.setQueryData(queryKey, initialAccount);

  return {
    getAccount,
    setAccount(account) {
      void cancelRefresh();
      queryClient.setQueryData(queryKey, account);
      onChange(account);
    },
    async refreshAccount() {
      const previousAccount = getAccount();
      await cancelRefresh();
      await queryClient.prefetchQuery({
        queryKey,
        queryFn: () =>
          api.sendRequest({
            method: 'GET',
            path: '/account',
            responseSchema: accountSchema,
          }),
      });
      if (getAccount() !== previousAccount) {
        onChange(getAccount());
      }
    },
  };
}
