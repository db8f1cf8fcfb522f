import {
  accountSchema,
  type Account,
  type SignInResponse,
  type TokenPair,
} from '@giebel/core';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { UserSession } from '../../../shared/context';
import {
  createApiClient,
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
  expiredEmail: string | null;
}

/** Opens, restores and ends the session of the signed-in user. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({
    session: null,
    expiredEmail: null,
  }));
  /** For the routes that need no access token. */
  readonly publicApi: ApiClient;
  private readonly deviceStorage: KeyValueStorage;

  constructor(
    private readonly services: Services,
    private readonly queryClient: QueryClient,
  ) {
    this.publicApi = createApiClient(services);
    this.deviceStorage = services.openStorage(DEVICE_STORAGE_NAME);
  }

  async restoreSession(): Promise<void> {
    const { tokenStore } = this.services;
    const account = accountSchema.safeParse(
      parseJson(await this.deviceStorage.getItem(ACCOUNT_KEY)),
    ).data;
    if (!account) {
      // The iOS keychain outlives an uninstallation.
      await tokenStore.clearTokens();
      return;
    }
    // Android cannot decrypt an entry after its keystore was reset.
    const tokens = await tokenStore.loadTokens().catch(() => null);
    if (tokens?.userId === account.id) {
      await this.openSession(account, tokens);
    } else {
      this.state.setState({ expiredEmail: account.email });
    }
  }

  async startSession({ account, ...tokens }: SignInResponse): Promise<void> {
    await this.services.tokenStore.saveTokens({
      ...tokens,
      userId: account.id,
    });
    await this.saveAccount(account);
    await this.openSession(account, tokens);
  }

  /** Removes the user's tokens, records, outbox, chat and notifications from the device. */
  async signOut(): Promise<void> {
    const { session } = this.state.getState();
    if (!session) {
      return;
    }
    // Signing out works offline. The server's session then ends by its idle timeout.
    session.api.revokeTokens().catch(() => undefined);
    await this.closeSession(session, null);
    await session.storage.clear();
    await this.deviceStorage.removeItem(ACCOUNT_KEY);
    await this.services.notifier.cancelAll();
  }

  private saveAccount(account: Account): Promise<void> {
    return this.deviceStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  }

  private async openSession(
    account: Account,
    initialTokens: TokenPair,
  ): Promise<void> {
    const { clock, openStorage, tokenStore } = this.services;
    const storage = openStorage(getUserStorageName(account.id));
    // A late response must not affect the session of the next user.
    const isCurrent = () => this.state.getState().session === session;
    const api = new AuthorizedApiClient(this.publicApi, initialTokens, {
      onTokensRefreshed: async tokens => {
        if (isCurrent()) {
          await tokenStore.saveTokens({ ...tokens, userId: account.id });
        }
      },
      onSessionExpired: async () => {
        if (isCurrent()) {
          await this.closeSession(session, account.email);
        }
      },
    });
    const session: ManagedSession = {
      api,
      clock,
      storage,
      store: await RecordStore.open(storage, account.id, clock),
      ...createAccountCache(this.queryClient, api, account, changedAccount => {
        if (isCurrent()) {
          // With full storage, the next launch starts from the older account and refreshes it.
          this.saveAccount(changedAccount).catch(() => undefined);
        }
      }),
    };
    this.state.setState({ session, expiredEmail: null });
  }

  private async closeSession(
    session: ManagedSession,
    expiredEmail: string | null,
  ): Promise<void> {
    this.state.setState({ session: null, expiredEmail });
    await session.store.close();
    await this.services.tokenStore.clearTokens();
    this.queryClient.clear();
  }
}
