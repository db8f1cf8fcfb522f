import type { Account, Clock } from '@giebel/core';
import type { ApiClient, RecordStore } from '../infrastructure';
import type { KeyValueStorage } from '../ports';
import { createRequiredContext } from './createRequiredContext';

/** The first parameter of every use case. */
export interface UseCaseContext {
  store: RecordStore;
  clock: Clock;
  /** Returns the last account that the server reported. */
  getAccount(): Account;
}

export interface UserSession extends UseCaseContext {
  /** Adds the access token, and refreshes it when needed. */
  api: ApiClient;
  /** This user's data on the device. Sign-out clears it. */
  storage: KeyValueStorage;
  /** Takes the account from a response that has changed it. */
  setAccount(account: Account): void;
  /** Never rejects: on failure, the last account stays. */
  refreshAccount(): Promise<void>;
}

export const [UserSessionProvider, useUserSession] =
  createRequiredContext<UserSession>('UserSessionProvider');
