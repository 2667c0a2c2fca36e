import {
  ApiError,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  type DeviceDescription,
} from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { callGateway } from '../../gateways/timeout';
import { createRateLimitError, type RateLimit } from '../../rateLimiter';
import { generateDigits, hashSecret } from '../../secrets';
import { listActiveMembersByPhone, type MemberRow } from '../households/members.repository';
import { createSession, type NewSession } from './sessions.service';
import * as codes from './signInCodes.repository';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_LIMIT: RateLimit = { maxCount: 1, windowMs: 30 * SECOND_MS };
const LIMITS_PER_NUMBER: RateLimit[] = [
  { maxCount: 10, windowMs: HOUR_MS },
  { maxCount: 20, windowMs: DAY_MS },
];

const hashCode = ({ secretKey }: Context, phone: string, code: string) =>
  hashSecret(secretKey, 'sign-in-code', `${phone}:${code}`);

function getRegisteredMembers({ db }: Context, phone: string): [MemberRow, ...MemberRow[]] {
  const [first, ...others] = listActiveMembersByPhone(db, phone);
  if (!first) {
    throw new ApiError('notRegistered');
  }
  return [first, ...others];
}

function assertWithinSendingLimits({ db, clock }: Context, phone: string): void {
  const sentCodes = codes.listCodesSince(db, phone, getTimestamp(clock, -DAY_MS));
  // Someone who has just signed in may sign in on a second device without waiting.
  const limits = sentCodes[0]?.isUsed ? LIMITS_PER_NUMBER : [...LIMITS_PER_NUMBER, RESEND_LIMIT];
  for (const { maxCount, windowMs } of limits) {
    const oldestCounted = sentCodes[maxCount - 1];
    const waitMs = oldestCounted ? Date.parse(oldestCounted.sentAt) + windowMs - clock.now() : 0;
    if (waitMs > 0) {
      throw createRateLimitError(waitMs);
    }
  }
}

function selectChannel({ gateways: { sms, mail } }: Context, phone: string, members: MemberRow[]) {
  if (sms) {
    return { name: 'sms' as const, send: (text: string) => sms.send(phone, text) };
  }
  const to = members.find(member => member.email)?.email;
  if (!mail || !to) {
    throw new ApiError('noCodeAddress');
  }
  const subject = '門口登入驗證碼 Menkou sign-in code';
  return { name: 'email' as const, send: (text: string) => mail.send({ to, subject, text }) };
}

export async function sendSignInCode(context: Context, phone: string) {
  const { db, clock, logger } = context;
  const channel = selectChannel(context, phone, getRegisteredMembers(context, phone));
  assertWithinSendingLimits(context, phone);
  const code = generateDigits(SIGN_IN_CODE_LENGTH);
  const seq = codes.insertCode(db, phone, hashCode(context, phone, code), getTimestamp(clock));
  try {
    await callGateway(clock, () =>
      channel.send(`門口 Menkou 驗證碼 code: ${code}（5 分鐘內有效 valid for 5 min）`),
    );
  } catch (error) {
    logger.error({ err: error, channel: channel.name }, 'Sending a sign-in code failed');
    codes.deleteUntriedCode(db, seq);
    throw new ApiError('codeNotSent');
  }
  return { channel: channel.name, resendAfterSeconds: RESEND_LIMIT.windowMs / SECOND_MS };
}

export function redeemSignInCode(
  context: Context,
  input: DeviceDescription & { phone: string; code: string },
): NewSession {
  const { db, clock } = context;
  const [member] = getRegisteredMembers(context, input.phone);
  const [latest] = codes.listCodesSince(db, input.phone, getTimestamp(clock, -CODE_LIFETIME_MS));
  if (!latest || latest.isUsed || latest.attemptCount >= MAX_ATTEMPT_COUNT) {
    throw new ApiError('codeExpired');
  }
  if (latest.codeHash !== hashCode(context, input.phone, input.code)) {
    // Outside a transaction, so that throwing does not roll back the attempt count.
    codes.recordAttempt(db, latest.seq, false);
    throw new ApiError('wrongCode');
  }
  return db.runTransaction(() => {
    codes.recordAttempt(db, latest.seq, true);
    return createSession(context, { memberId: member.id, stationId: null }, input);
  });
}
