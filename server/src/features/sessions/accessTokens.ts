import { webcrypto } from 'node:crypto';
import { ApiError, MINUTE_MS, SECOND_MS } from '@menkou/contract';
import { jwtVerify, SignJWT } from 'jose';
import type { Authenticator } from '../../actor';
import type { Context } from '../../context';
import { findActor } from './devices.repository';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_CACHED_TOKEN_COUNT = 20_000;

interface TokenClaims {
  deviceId: string;
  expiresAtMs: number;
}

export function signAccessToken({ clock, secretKey }: Context, deviceId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(deviceId)
    .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(secretKey);
}

export function createAuthenticator({ db, clock, secretKey }: Context): Authenticator {
  const verificationKey = webcrypto.subtle.importKey(
    'raw',
    secretKey,
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['verify'],
  );

  // Checking a signature costs a quarter of a simple request. The session itself is never cached.
  const claimsByToken = new Map<string, TokenClaims>();

  async function verifySignature(accessToken: string): Promise<TokenClaims> {
    const { payload } = await jwtVerify(accessToken, await verificationKey, {
      algorithms: ['HS256'],
      currentDate: new Date(clock.now()),
    }).catch(() => {
      throw new ApiError('signInRequired');
    });
    const claims = { deviceId: String(payload.sub), expiresAtMs: Number(payload.exp) * SECOND_MS };
    if (claimsByToken.size >= MAX_CACHED_TOKEN_COUNT) {
      claimsByToken.clear();
    }
    claimsByToken.set(accessToken, claims);
    return claims;
  }

  return {
    async verifyAccessToken(accessToken) {
      const claims = claimsByToken.get(accessToken);
      return claims && clock.now() < claims.expiresAtMs ? claims : verifySignature(accessToken);
    },
    getActor(deviceId) {
      const actor = findActor(db, deviceId);
      if (!actor) {
        throw new ApiError('signInRequired');
      }
      return actor;
    },
  };
}
