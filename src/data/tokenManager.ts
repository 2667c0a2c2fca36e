import { ApiError, authEndpoints, type SessionTokens } from '@menkou/contract';
import { hasErrorCode } from '../domain/errors';
import type { SecretStorage } from '../domain/platform';
import type { HttpClient } from './httpClient';

export async function readTokens(storage: SecretStorage): Promise<SessionTokens | null> {
  const stored = await storage.read();
  return stored ? JSON.parse(stored) : null;
}

export function writeTokens(storage: SecretStorage, tokens: SessionTokens): Promise<void> {
  return storage.write(JSON.stringify(tokens));
}

interface TokenManagerParts {
  client: HttpClient;
  storage: SecretStorage;
  initialTokens: SessionTokens;
  /** Called when the server refuses the refresh token. Network failures never call it. */
  onSessionEnded(): void;
}

export function createTokenManager({
  client,
  storage,
  initialTokens,
  onSessionEnded,
}: TokenManagerParts) {
  let { accessToken } = initialTokens;
  let pendingRefresh: Promise<void> | null = null;
  let isDisposed = false;

  async function exchangeRefreshToken(): Promise<void> {
    // Read from storage, because another browser tab may have rotated the token.
    const refreshToken = (await readTokens(storage))?.refreshToken ?? '';
    try {
      const tokens = await client.sendRequest(authEndpoints.refreshTokens, { refreshToken });
      if (isDisposed) {
        throw new ApiError('signInRequired');
      }
      await writeTokens(storage, tokens);
      accessToken = tokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'signInRequired') && !isDisposed) {
        onSessionEnded();
      }
      throw error;
    }
  }

  /** Concurrent callers share one request. */
  function refreshAccessToken(): Promise<void> {
    pendingRefresh ??= exchangeRefreshToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  const authorizedClient: HttpClient = {
    async sendRequest(endpoint, input, options) {
      const usedToken = accessToken;
      try {
        return await client.sendRequest(endpoint, input, { ...options, accessToken });
      } catch (error) {
        if (!hasErrorCode(error, 'signInRequired')) {
          throw error;
        }
      }
      if (usedToken === accessToken) {
        await refreshAccessToken();
      }
      return client.sendRequest(endpoint, input, { ...options, accessToken });
    },
  };

  return {
    authorizedClient,
    refreshAccessToken,
    getAccessToken: () => accessToken,
    dispose() {
      isDisposed = true;
    },
  };
}

export type TokenManager = ReturnType<typeof createTokenManager>;
