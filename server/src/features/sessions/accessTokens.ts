import { webcrypto } from 'node:crypto';
import { ApiError, MINUTE_MS } from '@menkou/contract';
import { jwtVerify, SignJWT } from 'jose';
import type { Authenticator } from '../../actor';
import type { Context } from '../../context';
import { findActor } from './devices.repository';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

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

  return {
    async verifyAccessToken(accessToken) {
      try {
        const { payload } = await jwtVerify(accessToken, await verificationKey, {
          algorithms: ['HS256'],
          currentDate: new Date(clock.now()),
        });
        return { deviceId: String(payload.sub) };
      } catch {
        throw new ApiError('signInRequired');
      }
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
