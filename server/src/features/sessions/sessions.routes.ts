import { ApiError, MINUTE_MS, type accountEndpoints, type authEndpoints } from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createRateLimiter } from '../../rateLimiter';
import { ensurePushToken, listDevices } from './devices.repository';
import * as sessions from './sessions.service';
import { redeemSignInCode, sendSignInCode } from './signIn.service';

/** High enough for a whole building that signs in from one address. */
const CODE_REQUESTS_PER_ADDRESS = { maxCount: 600, windowMs: 10 * MINUTE_MS };

export function createAuthRoutes(context: Context): Routes<typeof authEndpoints> {
  const codeRequestLimiter = createRateLimiter(context.clock, CODE_REQUESTS_PER_ADDRESS);
  const verifyLimiter = createRateLimiter(context.clock, CODE_REQUESTS_PER_ADDRESS);
  return {
    requestCode: {
      runAsync({ phone }, _actor, { clientAddress }) {
        codeRequestLimiter.consume(clientAddress);
        return sendSignInCode(context, phone);
      },
    },
    verifyCode: {
      runAsync(input, _actor, { clientAddress }) {
        verifyLimiter.consume(clientAddress);
        return sessions.issueTokens(context, redeemSignInCode(context, input));
      },
    },
    refreshTokens: {
      runAsync: ({ refreshToken }) =>
        sessions.issueTokens(context, sessions.rotateRefreshToken(context, refreshToken)),
    },
    signOut: ({ refreshToken }) => sessions.endSessionByToken(context, refreshToken),
  };
}

export function createAccountRoutes(context: Context): Routes<typeof accountEndpoints> {
  return {
    getIdentity: (_input, actor) => sessions.getIdentity(context, actor),
    switchMembership: ({ memberId }, actor) => sessions.switchMembership(context, actor, memberId),
    enablePush: (_input, actor) => ensurePushToken(context.db, actor.deviceId),
    listDevices: (_input, actor) => ({ items: listDevices(context.db, actor.memberId) }),
    signOutDevice({ id }, actor) {
      if (!listDevices(context.db, actor.memberId).some(device => device.id === id)) {
        throw new ApiError('notFound');
      }
      sessions.endSession(context, id);
    },
  };
}
