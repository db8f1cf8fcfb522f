import {
  accountSchema,
  signInResponseSchema,
  type Account,
  type SignInResponse,
  type TokenPair,
} from '@giebel/core';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { UserSession } from '../../../shared/context';
import {
  createApiClient,
  createSerialQueue,
  DEVICE_STORAGE_NAME,
  getUserStorageName,
  parseJson,
  RecordStore,
  type ApiClient,
} from '../../../shared/infrastructure';
import type { KeyValueStorage, Services } from '../../../shared/ports';
import { createAccountCache } from '../infrastructure/accountCache';
import { AuthorizedApiClient } from '../infrastructure/AuthorizedApiClient';

const ACCOUNT_KEY = 'account';

type ManagedSession = UserSession & { api: AuthorizedApiClient };

interface SessionState {
  session: ManagedSession | null;
  /** Set while the data of a user whose sign-in has expired waits on the device. */
  expiredAccount: Account | null;
}

/** Opens, restores and ends the session of the signed-in user. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({
    session: null,
    expiredAccount: null,
  }));
  /** For the routes that need no access token. */
  readonly publicApi: ApiClient;
  private readonly deviceStorage: KeyValueStorage;
  /** Keeps the cleanup of one session from removing the tokens or data of the next. */
  private readonly enqueueTransition = createSerialQueue();

  constructor(
    private readonly services: Services,
    private readonly queryClient: QueryClient,
  ) {
    this.publicApi = createApiClient(services);
    this.deviceStorage = services.openStorage(DEVICE_STORAGE_NAME);
  }

  async restoreSession(): Promise<void> {
    const account = accountSchema.safeParse(
      parseJson(await this.deviceStorage.getItem(ACCOUNT_KEY)),
    ).data;
    if (!account) {
      // The iOS keychain outlives an uninstallation.
      await this.clearTokens();
      return;
    }
    // Android cannot decrypt an entry after its keystore was reset.
    const tokens = await this.services.tokenStore
      .loadTokens()
      .catch(() => null);
    if (tokens?.userId === account.id) {
      await this.openSession(account, tokens);
    } else {
      this.state.setState({ expiredAccount: account });
    }
  }

  /** Posts body to one of the routes that answer with tokens and an account, and opens that session. */
  async signIn(path: `/auth/${string}`, body: object): Promise<void> {
    const response = await this.publicApi.sendRequest({
      method: 'POST',
      path,
      body,
      responseSchema: signInResponseSchema,
    });
    await this.enqueueTransition(() => this.startSession(response));
  }

  /** Removes the tokens, records, outbox, chat and notifications of the current or the expired session. */
  signOut(): Promise<void> {
    return this.enqueueTransition(async () => {
      const { session, expiredAccount } = this.state.getState();
      if (session) {
        // Signing out works offline. The server's session then ends by its idle timeout.
        session.api.revokeTokens().catch(() => undefined);
        await this.closeSession(session, null);
        await this.removeUserData(session.store.userId);
      } else if (expiredAccount) {
        await this.removeUserData(expiredAccount.id);
        this.state.setState({ expiredAccount: null });
      }
    });
  }

  private async startSession({
    account,
    ...tokens
  }: SignInResponse): Promise<void> {
    const { notifier, tokenStore } = this.services;
    const { session, expiredAccount } = this.state.getState();
    if (session) {
      // Of two concurrent sign-ins, the first wins.
      return;
    }
    if (expiredAccount && expiredAccount.id !== account.id) {
      // The previous user's reminders name that user's properties.
      await notifier.cancelAll();
    }
    await tokenStore.saveTokens({ ...tokens, userId: account.id });
    await this.saveAccount(account);
    await this.openSession(account, tokens);
  }

  private async openSession(
    account: Account,
    initialTokens: TokenPair,
  ): Promise<void> {
    const { clock, openStorage, tokenStore } = this.services;
    const storage = openStorage(getUserStorageName(account.id));
    // A late response must not affect the session of the next user.
    const runIfCurrent = (operation: () => Promise<void>) =>
      this.enqueueTransition(async () => {
        if (this.state.getState().session === session) {
          await operation();
        }
      });
    const api = new AuthorizedApiClient(this.publicApi, initialTokens, {
      onTokensRefreshed: tokens =>
        runIfCurrent(() =>
          tokenStore.saveTokens({ ...tokens, userId: account.id }),
        ),
      onSessionExpired: () =>
        runIfCurrent(() => this.closeSession(session, account)),
    });
    const session: ManagedSession = {
      api,
      clock,
      storage,
      store: await RecordStore.open(storage, account.id, clock),
      ...createAccountCache(this.queryClient, api, account, newAccount => {
        // With full storage, the next launch starts from the older account and refreshes it.
        runIfCurrent(() => this.saveAccount(newAccount)).catch(() => undefined);
      }),
    };
    this.state.setState({ session, expiredAccount: null });
  }

  private async closeSession(
    session: ManagedSession,
    expiredAccount: Account | null,
  ): Promise<void> {
    this.state.setState({ session: null, expiredAccount });
    await session.store.close();
    await this.clearTokens();
    this.queryClient.clear();
  }

  /** The account is removed after the user's storage, so the next launch still knows of data that a crash left. */
  private async removeUserData(userId: string): Promise<void> {
    await this.services.openStorage(getUserStorageName(userId)).clear();
    await this.deviceStorage.removeItem(ACCOUNT_KEY);
    await this.services.notifier.cancelAll();
  }

  private saveAccount(account: Account): Promise<void> {
    return this.deviceStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  }

  /** A keychain failure must not block a launch or a sign-out. The next launch tries again. */
  private clearTokens(): Promise<void> {
    return this.services.tokenStore.clearTokens().catch(() => undefined);
  }
}
