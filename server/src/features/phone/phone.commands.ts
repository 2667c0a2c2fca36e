import { ApiError, MINUTE_MS, type phoneCommands } from '@menkou/contract';
import type { Context } from '../../context';
import { createRateLimiter } from '../../rateLimiter';
import type { CommandHandlers } from '../../realtime/commands';
import type { CallManager } from '../calls/callManager';
import { getPhoneBalance } from './ledger';
import { OutsideCall } from './outsideCall';
import { quoteCall } from './rates';

const DIALS_PER_MEMBER = { maxCount: 30, windowMs: 10 * MINUTE_MS };

export function createPhoneCommands(
  context: Context,
  calls: CallManager,
): CommandHandlers<typeof phoneCommands> {
  const { db, clock, gateways } = context;
  const dialLimiter = createRateLimiter(clock, DIALS_PER_MEMBER);
  const latestCallsByMember = new Map<string, OutsideCall>();

  return {
    dialOutside({ number }, actor) {
      const gateway = gateways.telephony;
      if (!gateway) {
        throw new ApiError('noOutsideLine');
      }
      const quote = quoteCall(db, actor.communityId, number);
      if (
        calls.findCall(actor.deviceId) ||
        latestCallsByMember.get(actor.memberId)?.call.endReason === null
      ) {
        throw new ApiError('alreadyOnCall');
      }
      if (getPhoneBalance(db, actor.memberId) < quote.centsPerMin) {
        throw new ApiError('balanceTooLow');
      }
      dialLimiter.consume(actor.memberId);
      const outsideCall = new OutsideCall({ context, calls, gateway }, actor, quote);
      latestCallsByMember.set(actor.memberId, outsideCall);
      return { callId: outsideCall.call.id };
    },
    sendTone({ tone }, actor) {
      const outsideCall = latestCallsByMember.get(actor.memberId);
      if (!outsideCall || outsideCall.call !== calls.findCall(actor.deviceId)) {
        throw new ApiError('notFound');
      }
      outsideCall.sendTone(tone);
    },
  };
}
