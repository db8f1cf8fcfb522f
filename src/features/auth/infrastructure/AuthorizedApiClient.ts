import { tokenPairSchema, type TokenPair } from '@giebel/core';
import { z } from 'zod';
import {
  ApiError,
  hasErrorCode,
  type ApiClient,
  type ApiRequest,
} from '../../../shared/infrastructure';

interface TokenListener {
  onTokensRefreshed(tokens: TokenPair): Promise<void>;
  /** Called only when the server refuses the refresh token, never after a network failure. */
  onSessionExpired(): Promise<void>;
}

/** Adds the access token to each request. After a 401, it refreshes the token and repeats the request once. */
export class AuthorizedApiClient implements ApiClient {
  private pendingRefresh: Promise<void> | undefined;

  constructor(
    private readonly api: ApiClient,
    private tokens: TokenPair,
    private readonly listener: TokenListener,
  ) {}

  async sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    const usedTokens = this.tokens;
    try {
      return await this.sendWithToken(request);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) {
        throw error;
      }
    }
    // Concurrent requests share one refresh.
    if (this.tokens === usedTokens) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => {
        this.pendingRefresh = undefined;
      });
      await this.pendingRefresh;
    }
    return this.sendWithToken(request);
  }

  async revokeTokens(): Promise<void> {
    await this.api.sendRequest({
      method: 'POST',
      path: '/auth/logout',
      body: { refreshToken: this.tokens.refreshToken },
      responseSchema: z.unknown(),
    });
  }

  private sendWithToken<Result>(request: ApiRequest<Result>): Promise<Result> {
    return this.api.sendRequest({
      ...request,
      headers: {
        ...request.headers,
        authorization: `Bearer ${this.tokens.accessToken}`,
      },
    });
  }

  private async refreshTokens(): Promise<void> {
    try {
      const tokens = await this.api.sendRequest({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: this.tokens.refreshToken },
        responseSchema: tokenPairSchema,
      });
      await this.listener.onTokensRefreshed(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token')) {
        await this.listener.onSessionExpired();
      }
      throw error;
    }
  }
}
